import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import type { MenuAction } from '../../../components/MenuSheet';
import { changeElement } from '../../../engine/document/elementEdits';
import { ART_LAYER, type LabelElement } from '../../../engine/document/elementSchema';
import type { LabelDocument, SpotLayer } from '../../../engine/document/schema';
import { addSpotLayer, copyElementToLayer } from '../../../engine/document/spotLayerEdits';
import { getElementName } from '../../../i18n/elementNames';
import { editDocument } from '../../../store/editor/edits';
import { useAppDispatch } from '../../../store/hooks';

/** What a spot layer's menu acts on. */
export interface SpotMenuTarget {
  layer: SpotLayer;
  /** False for a kind that the document has no layer of. The first action then adds `layer`. */
  isAdded: boolean;
  selectedElement: LabelElement | undefined;
}

/** Returns the actions that put the selected element on the layer or take it off, and that add a layer. */
export function useSpotLayerActions({ layer, isAdded, selectedElement }: SpotMenuTarget): MenuAction[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function editWithLayer(edit: (document: LabelDocument) => LabelDocument): void {
    dispatch(editDocument((document) => edit(isAdded ? document : addSpotLayer(document, layer))));
  }

  function listElementActions(element: LabelElement): MenuAction[] {
    const name = getElementName(t, element);
    const isOnLayer = element.layer === layer.id;
    const destination = isOnLayer ? ART_LAYER : layer.id;
    return [
      {
        title: t(isOnLayer ? 'layers.spot.moveToArtwork' : 'layers.spot.move', { name }),
        subtitle: t(isOnLayer ? 'layers.spot.moveToArtworkDetail' : 'layers.spot.moveDetail'),
        icon: isOnLayer ? 'exit-outline' : 'enter-outline',
        onPress: () => editWithLayer((document) => changeElement(document, element, { layer: destination })),
      },
      {
        title: t(isOnLayer ? 'layers.spot.copyToArtwork' : 'layers.spot.copy', { name }),
        subtitle: t('layers.spot.copyDetail'),
        icon: 'copy-outline',
        onPress: () =>
          editWithLayer((document) => copyElementToLayer(document, element, { id: randomUUID(), layer: destination })),
      },
    ];
  }

  function addLayer(): void {
    const { kind } = layer;
    dispatch(
      editDocument((document) => addSpotLayer(document, { id: randomUUID(), kind, name: t(`layerNames.${kind}`) })),
    );
  }

  const actions = selectedElement ? listElementActions(selectedElement) : [];
  // A second die line layer would cut the same outline twice.
  if (isAdded && layer.kind === 'dieline') return actions;
  return [
    ...actions,
    { title: t(isAdded ? 'layers.spot.addAnother' : 'layers.spot.add'), icon: 'add', onPress: addLayer },
  ];
}
