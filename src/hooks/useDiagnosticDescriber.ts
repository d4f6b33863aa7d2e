import { useTranslation } from 'react-i18next';
import type { Unit } from '../engine/document/schema';
import { convertToMillimeters, convertToUnit } from '../engine/geometry/units';
import type { Diagnostic } from '../engine/render/diagnostics';
import { describeDiagnostic, type DiagnosticMessage } from '../i18n/diagnosticMessages';
import { selectDocument } from '../store/editor/selectors';
import { useAppSelector } from '../store/hooks';
import { useFormatters } from './useLocale';

/** A minimum size that was rounded down for display would still be too small once the user has typed it. */
function roundLengthUp(millimeters: number, unit: Unit): number {
  return convertToMillimeters(Math.ceil(convertToUnit(millimeters, unit) * 100) / 100, unit);
}

/** Returns the function that describes a diagnostic of the open document. */
export function useDiagnosticDescriber(): (diagnostic: Diagnostic) => DiagnosticMessage {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { unit, elements } = useAppSelector(selectDocument);
  return (diagnostic) => {
    const element = elements.find(({ id }) => id === diagnostic.elementId);
    return describeDiagnostic(t, diagnostic, element, ({ w, h }) =>
      formatSize({ w: roundLengthUp(w, unit), h: roundLengthUp(h, unit) }, unit),
    );
  };
}
