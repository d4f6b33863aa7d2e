import { useEffect, useState, type ReactElement } from 'react';
import type { Size } from '../engine/geometry/box';
import type { ReadableSummary } from '../services/documents/documentSummary';
import { useRuntime } from '../store/hooks';
import { LabelThumbnail } from './LabelThumbnail';

/** While a URI loads, it returns the same document's previous one, but never that of a recycled list cell. */
function useThumbnailUri({ id, thumbnail }: ReadableSummary): string | null {
  const { files } = useRuntime().services;
  const [source, setSource] = useState<{ id: string; uri: string } | null>(null);
  const path = thumbnail?.path;

  useEffect(() => {
    if (path === undefined) return;
    let isCurrent = true;
    void files.getDisplayUri(path).then((uri) => isCurrent && setSource({ id, uri }));
    return () => {
      isCurrent = false;
    };
  }, [files, id, path]);

  return source?.id === id ? source.uri : null;
}

/** A document's stored thumbnail, or its blank die until it has one, as large as fits in `maxSize` points. */
export function DocumentThumbnail({ summary, maxSize }: { summary: ReadableSummary; maxSize: Size }): ReactElement {
  return <LabelThumbnail id={summary.id} die={summary.die} uri={useThumbnailUri(summary)} maxSize={maxSize} />;
}
