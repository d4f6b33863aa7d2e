import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList, { type ReorderableListRenderItemInfo } from 'react-native-reorderable-list';
import useLatestCallback from 'use-latest-callback';
import { createScene, type SceneElement } from '../../../engine/canvas/scene';
import { reorderElement } from '../../../engine/document/elementEdits';
import type { LabelElement } from '../../../engine/document/elementSchema';
import { createSpecimenDocument } from '../../../engine/export/raster/elementThumbnail';
import { getSeverity, type Diagnostic } from '../../../engine/render/diagnostics';
import { findSpotLayer } from '../../../engine/render/renderElement';
import { useCurrentRecord } from '../../../hooks/useRecords';
import { useRenderedLabel, type RenderedLabel } from '../../../hooks/useRenderedLabel';
import { elementSelected } from '../../../store/editor/editorSlice';
import { editDocument } from '../../../store/editor/edits';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';
import { ElementMenu } from './ElementMenu';
import { ElementRow } from './ElementRow';
import { ThumbnailSourceContext } from './ElementThumbnail';
import { useScrollToSelection } from './useScrollToSelection';

interface ElementListProps {
  label: RenderedLabel;
  /** Called when the row of the selected element is pressed. */
  onEdit: () => void;
}

function findMostSevereDiagnostic({ diagnostics }: RenderedLabel, { id }: LabelElement): Diagnostic | undefined {
  const elementDiagnostics = diagnostics.filter(({ elementId }) => elementId === id);
  return elementDiagnostics.find((diagnostic) => getSeverity(diagnostic) === 'error') ?? elementDiagnostics[0];
}

/** The elements from front to back. */
export function ElementList({ label, onEdit }: ElementListProps): ReactElement {
  const { document, displayList, resources } = label;
  const dispatch = useAppDispatch();
  const selectedElementId = useAppSelector((state) => state.editor.selectedElementId);
  // The element stays while the menu closes, also when the menu has deleted it.
  const [menu, setMenu] = useState<{ element: LabelElement; isOpen: boolean } | null>(null);

  const scene = useMemo(() => createScene(document.elements, displayList.items), [document, displayList]);
  const rows = useMemo(() => [...scene].reverse(), [scene]);
  const specimenDocument = useMemo(() => createSpecimenDocument(document), [document]);
  const specimens = useRenderedLabel(specimenDocument, useCurrentRecord().record)?.displayList.items;
  const scrollProps = useScrollToSelection<SceneElement>(
    rows.findIndex(({ element }) => element.id === selectedElementId),
  );
  const thumbnailSource = useMemo(() => ({ skia: resources.skia, scene, specimens }), [resources, scene, specimens]);

  const selectOrEdit = useLatestCallback(({ id }: LabelElement) =>
    id === selectedElementId ? onEdit() : dispatch(elementSelected(id)),
  );
  const moveElement = useLatestCallback(({ id }: LabelElement, offset: number) => {
    const targetIndex = scene.findIndex(({ element }) => element.id === id) + offset;
    dispatch(editDocument((current) => reorderElement(current, id, targetIndex)));
  });
  const openMenu = useLatestCallback((element: LabelElement) => setMenu({ element, isOpen: true }));

  function renderRow({ item: { element, item } }: ReorderableListRenderItemInfo<SceneElement>): ReactElement {
    return (
      <ElementRow
        element={element}
        isVisible={item !== undefined}
        spotLayer={findSpotLayer(element, document)}
        diagnostic={findMostSevereDiagnostic(label, element)}
        isSelected={element.id === selectedElementId}
        onPress={selectOrEdit}
        onMove={moveElement}
        onOpenMenu={openMenu}
      />
    );
  }

  return (
    <ThumbnailSourceContext value={thumbnailSource}>
      <ReorderableList
        {...scrollProps}
        data={rows}
        keyExtractor={({ element }) => element.id}
        renderItem={renderRow}
        onReorder={({ from, to }) => moveElement(rows[from].element, from - to)}
        // A drag and a scroll to the selection both need every row's layout, so the batches render without a pause.
        updateCellsBatchingPeriod={0}
        alwaysBounceVertical={false}
        style={styles.list}
      />
      {menu && <ElementMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </ThumbnailSourceContext>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0, flexShrink: 1, marginHorizontal: -SPACING.screen } });
