import type { ReactElement, ReactNode } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { Column } from './Stack';

export interface MenuAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isLocked?: boolean;
}

interface MenuSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  actions: readonly MenuAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

/** A sheet of actions. Each one closes the sheet before it runs. */
export function MenuSheet({ actions, children, ...sheetProps }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <Column gap="none">
        {actions.map(({ isDestructive, onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            color={isDestructive ? 'error' : 'text'}
            isFlush
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          >
            {null}
          </ListRow>
        ))}
      </Column>
    </Sheet>
  );
}
