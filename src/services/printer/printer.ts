import type { Size } from '../../engine/geometry/box';

export interface Printer {
  /**
   * Opens the system print dialog, single-sided and with `pageSize` (in millimetres) as the paper. `sent` does not mean
   * printed: Android reports it as soon as the dialog opens, and never reports `cancelled`.
   */
  printPdf(file: { name: string; bytes: Uint8Array }, pageSize: Size): Promise<'sent' | 'cancelled'>;
}
