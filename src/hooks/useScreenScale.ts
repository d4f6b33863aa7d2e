import { PixelRatio, Platform } from 'react-native';
import { MILLIMETERS_PER_INCH } from '../engine/geometry/units';
import { useAppSelector } from '../store/hooks';

/** Neither platform reports the panel's physical size, so this uses the density of the device class. */
function estimatePointsPerInch(): number {
  if (Platform.OS !== 'ios') return 160;
  if (Platform.isPad) return 264 / 2;
  return PixelRatio.get() >= 3 ? 460 / 3 : 326 / 2;
}

function estimateScreenScale(): number {
  return estimatePointsPerInch() / MILLIMETERS_PER_INCH;
}

/** Returns the screen points per millimetre at which a label has its physical size. */
export function useScreenScale(): number {
  return useAppSelector((state) => state.settings.screenScale) ?? estimateScreenScale();
}
