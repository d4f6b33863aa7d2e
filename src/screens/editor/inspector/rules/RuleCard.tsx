import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { FieldRow } from '../../../../components/FieldRow';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Notice } from '../../../../components/Notice';
import { OptionSheet, type SheetOption } from '../../../../components/OptionSheet';
import { SegmentedPicker } from '../../../../components/SegmentedPicker';
import { Row } from '../../../../components/Stack';
import { INPUT_PADDING, TextField } from '../../../../components/TextField';
import { Touchable } from '../../../../components/Touchable';
import type { Rule } from '../../../../engine/document/elementSchema';
import { listDataFields } from '../../../../engine/merge/fields';
import type { RenderContext } from '../../../../engine/render/elementRenderer';
import type { ChangeHandler } from '../../../../hooks/useInteraction';
import { BORDER_WIDTHS, RADII, SPACING } from '../../../../theme/metrics';
import { createStyleHook } from '../../../../theme/ThemeProvider';
import { getFieldName } from '../fields/fieldNames';

const ACTIONS = ['show', 'hide'] as const;
const OPERATORS = ['notEmpty', 'empty', 'equals', 'contains'] as const;

interface SelectProps<Value> {
  label: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface RuleCardProps {
  rule: Rule;
  context: RenderContext;
  onChange: ChangeHandler<Rule>;
  onRemove: () => void;
}

function Select<Value extends string>({ label, ...sheetProps }: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { options, value } = sheetProps;
  const valueText = options.find((option) => option.value === value)?.title ?? value;
  return (
    <>
      <Touchable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        onPress={() => setIsOpen(true)}
        style={styles.select}
      >
        <AppText numberOfLines={2} style={styles.grow}>
          {valueText}
        </AppText>
        <Icon name="chevron-down" size="small" color="textSecondary" />
      </Touchable>
      <OptionSheet {...sheetProps} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** Reads as a sentence: "Show when", "Allergens", "is not empty". */
export function RuleCard({ rule, context, onChange, onRemove }: RuleCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { record } = context;
  const { dataSource } = context.document;
  const fieldOptions = listDataFields(dataSource).map((field) => ({
    value: field,
    title: getFieldName(t, dataSource, field),
  }));
  return (
    <View style={styles.card}>
      <Row gap="tiny">
        <SegmentedPicker
          label={t('inspector.rules.action')}
          options={ACTIONS.map((value) => ({ value, label: t(`inspector.rules.actions.${value}`) }))}
          value={rule.action}
          onChange={(action) => onChange({ ...rule, action })}
          style={styles.grow}
        />
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="textSecondary"
          label={t('inspector.rules.remove')}
          onPress={onRemove}
        />
      </Row>
      <FieldRow>
        <Select
          label={t('inspector.rules.field')}
          options={fieldOptions}
          value={rule.field}
          onChange={(field) => onChange({ ...rule, field })}
        />
        <Select
          label={t('inspector.rules.condition')}
          options={OPERATORS.map((value) => ({ value, title: t(`inspector.rules.operators.${value}`) }))}
          value={rule.op}
          onChange={(op) => onChange({ ...rule, op })}
        />
      </FieldRow>
      {(rule.op === 'equals' || rule.op === 'contains') && (
        <TextField
          label={t('inspector.rules.value')}
          isLabelHidden
          placeholder={t('inspector.rules.value')}
          value={rule.value}
          onChange={(value, interactionId) => onChange({ ...rule, value }, interactionId)}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {record.getValue(rule.field) === undefined && (
        <Notice tone="error" message={t('inspector.fields.unknown', { token: rule.field })} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: SPACING.small,
    padding: SPACING.small,
    borderRadius: RADII.dialog,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
  },
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: INPUT_PADDING,
    borderRadius: RADII.input,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  grow: { flex: 1 },
}));
