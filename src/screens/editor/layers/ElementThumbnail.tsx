import { Image } from 'expo-image';
import { createContext, useContext, useMemo, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import type { SceneElement } from '../../../engine/canvas/scene';
import { createItemThumbnail, getElementBackdrop } from '../../../engine/export/raster/elementThumbnail';
import type { SkiaApi } from '../../../engine/export/raster/skiaApi';
import { getDataUri } from '../../../engine/export/svg/svgTree';
import type { DisplayItem } from '../../../engine/render/displayList';
import { BORDER_WIDTHS, RADII } from '../../../theme/metrics';
import { createStyleHook } from '../../../theme/ThemeProvider';

interface ThumbnailSource {
  skia: SkiaApi;
  scene: readonly SceneElement[];
  /** The items of the specimen document. Undefined while a font loads. */
  specimens: readonly DisplayItem[] | undefined;
}

/** Any edit can change a thumbnail's backdrop. The context lets it do so without rendering the row around it. */
export const ThumbnailSourceContext = createContext<ThumbnailSource | null>(null);

const SIZE = { width: 44, height: 32 };
const PIXEL_SIZE = {
  width: PixelRatio.getPixelSizeForLayoutSize(SIZE.width),
  height: PixelRatio.getPixelSizeForLayoutSize(SIZE.height),
};

/** An element on the colour that lies behind it on the label. */
export function ElementThumbnail({ elementId }: { elementId: string }): ReactElement {
  const thumbnailSource = useContext(ThumbnailSourceContext);
  if (!thumbnailSource) throw new Error('ElementThumbnail was rendered outside ThumbnailSourceContext');
  const { skia, scene, specimens } = thumbnailSource;
  const sceneIndex = scene.findIndex(({ element }) => element.id === elementId);
  const specimen = specimens?.find((item) => item.elementId === elementId);
  const backdrop = useMemo(() => getElementBackdrop(skia, scene, sceneIndex), [skia, scene, sceneIndex]);
  const source = useMemo(
    () => specimen && { uri: getDataUri(createItemThumbnail(skia, specimen, backdrop, PIXEL_SIZE)) },
    [skia, specimen, backdrop],
  );
  return (
    <Image
      aria-hidden
      source={source}
      cachePolicy="memory"
      style={[useStyles().thumbnail, { backgroundColor: backdrop }]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  thumbnail: { ...SIZE, borderRadius: RADII.small, borderWidth: BORDER_WIDTHS.regular, borderColor: colors.border },
}));
