import { useState, type ReactElement } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { OptionSheet, type SheetOption } from './OptionSheet';

export interface OptionRowProps<Value> {
  icon?: IconName;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the selected option, and opens a sheet of `options` when there is more than one. */
export function OptionRow<Value>({ icon, ...sheetProps }: OptionRowProps<Value>): ReactElement {
  const { title, options, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.title}
        onPress={options.length > 1 ? () => setIsOpen(true) : undefined}
      />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
