import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp } from '../engine/geometry/box';
import { useFormatters } from '../hooks/useLocale';
import type { ChangeHandler } from '../hooks/useInteraction';
import { BORDER_WIDTHS, RADII } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { memoizeControl } from './memoizeControl';
import { NumberField } from './NumberField';
import { Row } from './Stack';
import { useControlBackground } from './Surface';
import { Touchable } from './Touchable';

interface StepperProps {
  label: string;
  value: number;
  onChange: ChangeHandler<number>;
  min: number;
  max: number;
  isInteger?: boolean;
  suffix?: string;
}

/** Steps to the neighbouring whole numbers. Pressing the value opens a field to type one. */
export const Stepper = memoizeControl('onChange', function Stepper(props: StepperProps): ReactElement {
  const { label, value, onChange, min, max, suffix } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isTyping, setIsTyping] = useState(false);
  const valueText = suffix ? `${formatNumber(value)} ${suffix}` : formatNumber(value);

  return (
    <Row gap="none" style={[styles.frame, useControlBackground()]}>
      <IconButton
        icon="remove"
        variant="plain"
        label={t('common.decrease', { name: label })}
        isDisabled={value <= min}
        onPress={() => onChange(clamp(Math.ceil(value) - 1, min, max))}
      />
      <Touchable role="button" aria-label={label} aria-valuetext={valueText} onPress={() => setIsTyping(true)}>
        <AppText variant="mono" align="center">
          {valueText}
        </AppText>
      </Touchable>
      <IconButton
        icon="add"
        variant="plain"
        label={t('common.increase', { name: label })}
        isDisabled={value >= max}
        onPress={() => onChange(clamp(Math.floor(value) + 1, min, max))}
      />
      {isTyping && (
        <Dialog title={label} dismissTitle={t('common.done')} onClose={() => setIsTyping(false)}>
          <NumberField {...props} isLabelHidden autoFocus />
        </Dialog>
      )}
    </Row>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  frame: { borderRadius: RADII.input, borderWidth: BORDER_WIDTHS.regular, borderColor: colors.border },
}));
