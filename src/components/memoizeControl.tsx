import { memo, type ComponentType, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * Like `memo`, but a new function for the prop `handlerName` does not render `Control` again. The inspector passes new
 * handlers to all its controls on each keystroke, which changes the value of only one.
 */
export function memoizeControl<Name extends string, Props extends Record<Name, (...values: never[]) => void>>(
  handlerName: Name,
  Control: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  const MemoizedControl: ComponentType<Props> = memo(Control);
  return function ControlWithStableHandler(props) {
    const handler = useLatestCallback(props[handlerName]);
    return <MemoizedControl {...props} {...{ [handlerName]: handler }} />;
  };
}
