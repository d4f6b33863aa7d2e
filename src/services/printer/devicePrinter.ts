import { printAsync } from 'expo-print';
import { MILLIMETERS_PER_POINT } from '../../engine/geometry/units';
import { getErrorCode } from '../errorCode';
import { writeTemporaryFile } from '../sharing/temporaryFile';
import type { Printer } from './printer';

export function createDevicePrinter(): Printer {
  return {
    async printPdf(file, pageSize) {
      try {
        // With a PDF, `width` and `height` take effect only through patches/expo-print+*.patch.
        await printAsync({
          uri: writeTemporaryFile(file.name, file.bytes),
          width: pageSize.w / MILLIMETERS_PER_POINT,
          height: pageSize.h / MILLIMETERS_PER_POINT,
        });
        return 'sent';
      } catch (error) {
        if (getErrorCode(error) === 'ERR_PRINT_INCOMPLETE') return 'cancelled';
        throw error;
      }
    },
  };
}
