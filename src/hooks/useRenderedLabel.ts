import { useEffect, useMemo, useState } from 'react';
import type { LabelDocument } from '../engine/document/schema';
import type { MergeRecord } from '../engine/merge/records';
import type { Diagnostic } from '../engine/render/diagnostics';
import type { DisplayList } from '../engine/render/displayList';
import { renderLabel } from '../engine/render/renderLabel';
import type { RenderResources } from '../engine/render/resources';
import { selectIsPro } from '../store/entitlementSlice';
import { useAppSelector, useRuntime } from '../store/hooks';

export interface RenderedLabel {
  /** The version that `displayList` shows. */
  document: LabelDocument;
  resources: RenderResources;
  displayList: DisplayList;
  diagnostics: readonly Diagnostic[];
}

/** Returns the fonts and images of `document`, or null while any of them loads. */
export function useRenderResources(document: LabelDocument): RenderResources | null {
  const runtime = useRuntime();
  const [lastLoad, setLastLoad] = useState<{ error?: unknown }>({});
  const resources = runtime.getLoadedRenderer()?.getLoadedResources(document) ?? null;
  const isLoaded = resources !== null;

  useEffect(() => {
    if (isLoaded) return;
    runtime
      .loadRenderer()
      .then((renderer) => renderer.loadResources(document))
      .then(
        () => setLastLoad({}),
        (error: unknown) => setLastLoad({ error }),
      );
  }, [runtime, document, isLoaded]);

  if (lastLoad.error) throw lastLoad.error;
  return resources;
}

/** Renders in the same frame as an edit. While a new font or image loads, it keeps returning the previous result. */
export function useRenderedLabel(document: LabelDocument, record: MergeRecord): RenderedLabel | null {
  const resources = useRenderResources(document);
  const validateGs1 = useAppSelector(selectIsPro);
  const label = useMemo(
    () => resources && { document, resources, ...renderLabel(document, record, resources, { validateGs1 }) },
    [document, record, resources, validateGs1],
  );

  const [previousLabel, setPreviousLabel] = useState(label);
  if (label && label !== previousLabel) setPreviousLabel(label);
  return label ?? previousLabel;
}
