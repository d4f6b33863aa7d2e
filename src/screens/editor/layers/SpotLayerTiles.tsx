import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ScrollStrip } from '../../../components/ScrollStrip';
import type { LabelElement } from '../../../engine/document/elementSchema';
import { SPOT_LAYER_KINDS, type LabelDocument, type SpotLayer } from '../../../engine/document/schema';
import { countLayerElements } from '../../../engine/document/spotLayerEdits';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useProGate } from '../../../hooks/useProGate';
import { SPACING } from '../../../theme/metrics';
import { SpotLayerButton } from './SpotLayerButton';
import { SpotLayerMenu } from './SpotLayerMenu';
import type { SpotMenuTarget } from './useSpotLayerActions';

interface SpotLayerTilesProps {
  document: LabelDocument;
  selectedElement: LabelElement | undefined;
}

/** `id` is null for a kind that the document has no layer of. */
type Tile = Omit<SpotLayer, 'id'> & { id: string | null };

/** One tile for each spot layer, and one for each kind that is not in use. */
export function SpotLayerTiles({ document, selectedElement }: SpotLayerTilesProps): ReactElement {
  const { t } = useTranslation();
  const { isLocked, runIfUnlocked } = useProGate();
  const [size, handleLayout] = useLayoutSize({ w: useWindowDimensions().width - 2 * SPACING.screen, h: 0 });
  const [menu, setMenu] = useState<{ target: SpotMenuTarget; isOpen: boolean } | null>(null);
  const tileWidth = (size.w + SPACING.small) / SPOT_LAYER_KINDS.length - SPACING.small;

  const tiles = SPOT_LAYER_KINDS.flatMap((kind): Tile[] => {
    const layers = document.spotLayers.filter((layer) => layer.kind === kind);
    return layers.length > 0 ? layers : [{ id: null, kind, name: t(`layerNames.${kind}`) }];
  });

  function describeTile({ id, kind }: Tile): string {
    if (id === null) return t('layers.spot.unused');
    const count = countLayerElements(document, id);
    if (count > 0) return t('layers.spot.itemCount', { count });
    return t(kind === 'dieline' ? 'layers.spot.auto' : 'layers.spot.empty');
  }

  function openMenu(tile: Tile): void {
    const layer = { ...tile, id: tile.id ?? randomUUID() };
    setMenu({ target: { layer, isAdded: tile.id !== null, selectedElement }, isOpen: true });
  }

  return (
    <View onLayout={handleLayout}>
      <ScrollStrip>
        {tiles.map((tile) => (
          <SpotLayerButton
            key={tile.id ?? tile.kind}
            kind={tile.kind}
            name={tile.name}
            status={describeTile(tile)}
            isLocked={isLocked('spotLayers')}
            onPress={() => runIfUnlocked('spotLayers', () => openMenu(tile))}
            tileWidth={tileWidth}
          />
        ))}
      </ScrollStrip>
      {menu && <SpotLayerMenu {...menu} document={document} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </View>
  );
}
