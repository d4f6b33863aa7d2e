import { useMemo } from 'react';
import type { ExportJob, ExportPlan } from '../../engine/export/exportPlan';
import type { SkiaApi } from '../../engine/export/raster/skiaApi';
import type { DisplayList } from '../../engine/render/displayList';
import { renderLabel } from '../../engine/render/renderLabel';
import { useRenderResources } from '../../hooks/useRenderedLabel';

interface OutputLabel {
  displayList: DisplayList;
  skia: SkiaApi;
}

/** Renders the first label of `plan` as it will be output. It keeps its identity while only other options change. */
export function useFirstLabel({ document, records }: ExportJob, plan: ExportPlan | null): OutputLabel | null {
  const outputDocument = plan?.document;
  const resources = useRenderResources(outputDocument ?? document);
  const recordIndex = plan?.recordIndexes[0] ?? 0;
  const { dotPitch, validateGs1, correctCheckDigits } = plan?.renderOptions ?? {};
  return useMemo(() => {
    if (!resources || !outputDocument) return null;
    const options = { dotPitch, validateGs1, correctCheckDigits };
    const { displayList } = renderLabel(outputDocument, records.getRecord(recordIndex), resources, options);
    return { displayList, skia: resources.skia };
  }, [resources, outputDocument, records, recordIndex, dotPitch, validateGs1, correctCheckDigits]);
}
