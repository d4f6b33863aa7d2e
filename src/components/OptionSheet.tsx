import type { ReactElement } from 'react';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { Column } from './Stack';

export interface SheetOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A sheet that picks one option and closes. */
export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Column gap="none" role="radiogroup">
        {options.map((option, index) => (
          <ListRow
            key={index}
            title={option.title}
            subtitle={option.subtitle}
            isFlush
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
