import type { ReactElement } from 'react';
import type { Diagnostic } from '../../../engine/render/diagnostics';
import { BarcodePanel } from './code/BarcodePanel';
import { QrPanel } from './code/QrPanel';
import { ImagePanel } from './ImagePanel';
import type { InputPanelProps } from './panel';
import { ShapePanel } from './ShapePanel';
import { TablePanel } from './table/TablePanel';
import { TextPanel } from './text/TextPanel';

/** The controls that are specific to the element's type. */
export function ContentPanel({
  element,
  diagnostics,
  ...props
}: InputPanelProps & { diagnostics: readonly Diagnostic[] }): ReactElement {
  switch (element.type) {
    case 'text':
      return <TextPanel {...props} element={element} />;
    case 'shape':
      return <ShapePanel element={element} context={props.context} />;
    case 'image':
      return <ImagePanel element={element} />;
    case 'barcode':
      return <BarcodePanel {...props} element={element} diagnostics={diagnostics} />;
    case 'qr':
      return <QrPanel {...props} element={element} diagnostics={diagnostics} />;
    case 'table':
      return <TablePanel {...props} element={element} />;
  }
}
