import type { ReactElement } from 'react';
import { ScanCheck } from './ScanCheck';

export function ScanScreen(): ReactElement {
  return <ScanCheck initialSelection={null} />;
}
