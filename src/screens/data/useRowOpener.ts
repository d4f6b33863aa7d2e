import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns the function that opens a row's editor above the current screen, which may be the list of the same route. */
export function useRowOpener(): (rowIndex: number) => void {
  const navigation = useNavigation();
  return (rowIndex) => {
    // The second tap of a double tap would push the editor again.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('DataRows', { rowIndex }));
  };
}
