import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { Row } from '../../../../components/Stack';
import { SwitchIndicator } from '../../../../components/SwitchIndicator';
import { Touchable } from '../../../../components/Touchable';
import type { TextElement } from '../../../../engine/document/elementSchema';
import { toggleVerticalText } from '../../../../engine/editing/textEdits';
import { getFontWeights, getNearestStyle, hasItalic } from '../../../../engine/text/fontFamilies';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../../theme/metrics';
import { AlignmentPicker, HORIZONTAL_ALIGNMENTS } from '../controls/AlignmentPicker';
import { ToolButton, ToolGroup } from '../controls/ToolGroup';
import { useElementUpdate, type PanelProps } from '../panel';

/** With less room, an icon replaces the label of the switch. */
const LABELED_SWITCH_SIZE = { w: 104, h: TOUCH_TARGET_SIZE };

export function TextFormatRow({ element, context }: PanelProps<TextElement>): ReactElement {
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  const [switchSize, handleSwitchLayout] = useLayoutSize(LABELED_SWITCH_SIZE);
  const { weight, italic } = getNearestStyle(element);
  const isBold = weight > 400;

  return (
    <Row gap="small">
      <ToolGroup>
        <ToolButton
          role="switch"
          icon="format-bold"
          label={t('inspector.text.weights.700')}
          isChecked={isBold}
          isDisabled={getFontWeights(element.font).length === 1}
          onPress={() => applyChanges({ weight: isBold ? 400 : 700 })}
        />
        <ToolButton
          role="switch"
          icon="format-italic"
          label={t('inspector.text.italic')}
          isChecked={italic}
          isDisabled={!hasItalic(element.font)}
          onPress={() => applyChanges({ italic: !italic })}
        />
      </ToolGroup>
      <AlignmentPicker
        options={HORIZONTAL_ALIGNMENTS}
        value={element.align}
        onChange={(align) => applyChanges({ align })}
      />
      <Touchable
        role="switch"
        aria-label={t('inspector.text.vertical')}
        aria-checked={element.vertical}
        onPress={() => applyChanges(toggleVerticalText(element, context))}
        onLayout={handleSwitchLayout}
        style={styles.verticalSwitch}
      >
        {switchSize.w < LABELED_SWITCH_SIZE.w ? (
          <Icon name="format-text-rotation-vertical" />
        ) : (
          <AppText variant="button" numberOfLines={1} adjustsFontSizeToFit style={styles.verticalLabel}>
            {t('inspector.text.vertical')}
          </AppText>
        )}
        <SwitchIndicator isOn={element.vertical} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  verticalSwitch: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.tiny,
  },
  verticalLabel: { flexShrink: 1 },
});
