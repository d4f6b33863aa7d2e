import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../../components/Icon';
import { ToolButton, ToolGroup } from './ToolGroup';

export const HORIZONTAL_ALIGNMENTS = ['left', 'center', 'right'] as const;
export const VERTICAL_ALIGNMENTS = ['top', 'middle', 'bottom'] as const;

const ALIGNMENT_ICONS = {
  left: 'format-align-left',
  center: 'format-align-center',
  right: 'format-align-right',
  top: 'format-vertical-align-top',
  middle: 'format-vertical-align-center',
  bottom: 'format-vertical-align-bottom',
} satisfies Record<string, IconName>;

interface AlignmentPickerProps<Value> {
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function AlignmentPicker<Value extends keyof typeof ALIGNMENT_ICONS>({
  options,
  value,
  onChange,
}: AlignmentPickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const getLabel = (alignment: keyof typeof ALIGNMENT_ICONS): string => t(`inspector.align.${alignment}`);
  return (
    <ToolGroup>
      {options.map((option) => (
        <ToolButton
          key={option}
          role="radio"
          icon={ALIGNMENT_ICONS[option]}
          label={getLabel(option)}
          isChecked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ToolGroup>
  );
}
