import { Image } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import type { Stock } from '../engine/document/schema';
import { formatDataUri } from '../engine/export/raster/dataUri';
import { createPageRasterizer, type PageRasterizer } from '../engine/export/raster/pageRasterizer';
import type { LabelCell } from '../engine/export/runLayout';
import { useCurrentRecord } from '../hooks/useRecords';
import { useRejectionHandler } from '../hooks/useRejectionHandler';
import { useRenderResources } from '../hooks/useRenderedLabel';
import { selectDocument } from '../store/editor/selectors';
import { useAppSelector } from '../store/hooks';

interface PageImageProps {
  stock: Stock;
  /** Memoised, because each new array is rasterised. */
  cells: readonly LabelCell[];
  /** Points per millimetre. */
  scale: number;
  background: string;
}

/** While new `cells` are rasterised, it keeps returning the previous page of the same `rasterize`. */
function usePageUri(rasterize: PageRasterizer | null, cells: readonly LabelCell[]): string | null {
  const [page, setPage] = useState<{ rasterize: PageRasterizer; uri: string } | null>(null);
  const handleRejection = useRejectionHandler();

  useEffect(() => {
    if (!rasterize) return;
    const controller = new AbortController();
    // The timer lets the rest of the screen appear before the first slice blocks the JavaScript thread.
    const timer = setTimeout(() => {
      rasterize(cells, controller.signal).then(
        (image) => setPage({ rasterize, uri: formatDataUri(image) }),
        handleRejection,
      );
    }, 0);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [rasterize, cells, handleRejection]);

  return page?.rasterize === rasterize ? page.uri : null;
}

/** Fills its parent with the open document's labels in `cells`, as one image whatever their number. */
export function PageImage({ stock, cells, scale, background }: PageImageProps): ReactElement | null {
  const document = useAppSelector(selectDocument);
  const { records } = useCurrentRecord();
  const resources = useRenderResources(document);
  const pixelsPerMillimeter = scale * PixelRatio.get();
  const rasterize = useMemo(
    () => resources && createPageRasterizer({ document, records, resources, stock, pixelsPerMillimeter, background }),
    [document, records, resources, stock, pixelsPerMillimeter, background],
  );
  const uri = usePageUri(rasterize, cells);
  if (uri === null) return null;
  return (
    <Image testID="page-image" source={{ uri }} contentFit="fill" cachePolicy="none" style={StyleSheet.absoluteFill} />
  );
}
