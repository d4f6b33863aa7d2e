import { useWindowDimensions } from 'react-native';
import { TABLET_MIN_WIDTH } from '../theme/metrics';

/** Follows the window's width, so it is false in a narrow split view on a tablet. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
