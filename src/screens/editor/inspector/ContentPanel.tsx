import type { ReactElement, Ref } from 'react';
import type { Diagnostic } from '../../../engine/render/diagnostics';
import { BarcodePanel } from './code/BarcodePanel';
import { QrPanel } from './code/QrPanel';
import { ImagePanel } from './ImagePanel';
import type { PanelProps } from './panel';
import { ShapePanel } from './ShapePanel';
import { TablePanel } from './table/TablePanel';
import { TextPanel } from './text/TextPanel';
import type { TextFocusHandle } from './text/useTextFocus';

interface ContentPanelProps extends PanelProps {
  diagnostics: readonly Diagnostic[];
  textFocusRef: Ref<TextFocusHandle>;
}

/** The controls that are specific to the element's type. */
export function ContentPanel({ element, context, diagnostics, textFocusRef }: ContentPanelProps): ReactElement {
  switch (element.type) {
    case 'text':
      return <TextPanel element={element} context={context} textFocusRef={textFocusRef} />;
    case 'shape':
      return <ShapePanel element={element} context={context} />;
    case 'image':
      return <ImagePanel element={element} />;
    case 'barcode':
      return <BarcodePanel element={element} context={context} diagnostics={diagnostics} />;
    case 'qr':
      return <QrPanel element={element} context={context} diagnostics={diagnostics} />;
    case 'table':
      return <TablePanel element={element} context={context} />;
  }
}
