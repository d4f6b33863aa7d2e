import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList, { type ReorderableListRenderItemInfo } from 'react-native-reorderable-list';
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
import { ElementThumbnail } from './ElementThumbnail';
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
  const getSceneIndex = (rowIndex: number): number => rows.length - 1 - rowIndex;

  function moveRow(sourceIndex: number, targetIndex: number): void {
    const { id } = rows[sourceIndex].element;
    dispatch(editDocument((current) => reorderElement(current, id, getSceneIndex(targetIndex))));
  }

  function renderRow({ item: sceneElement, index }: ReorderableListRenderItemInfo<SceneElement>): ReactElement {
    const { element } = sceneElement;
    const isSelected = element.id === selectedElementId;
    const specimen = specimens?.find(({ elementId }) => elementId === element.id);
    return (
      <ElementRow
        sceneElement={sceneElement}
        spotLayer={findSpotLayer(element, document)}
        diagnostic={findMostSevereDiagnostic(label, element)}
        thumbnail={
          <ElementThumbnail skia={resources.skia} scene={scene} sceneIndex={getSceneIndex(index)} specimen={specimen} />
        }
        isSelected={isSelected}
        onPress={() => (isSelected ? onEdit() : dispatch(elementSelected(element.id)))}
        onMove={(offset) => moveRow(index, index - offset)}
        onOpenMenu={() => setMenu({ element, isOpen: true })}
      />
    );
  }

  return (
    <>
      <ReorderableList
        {...scrollProps}
        data={rows}
        keyExtractor={({ element }) => element.id}
        renderItem={renderRow}
        onReorder={({ from, to }) => moveRow(from, to)}
        // A drag and a scroll to the selection both need every row's layout, so the batches render without a pause.
        updateCellsBatchingPeriod={0}
        alwaysBounceVertical={false}
        style={styles.list}
      />
      {menu && <ElementMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0, flexShrink: 1, marginHorizontal: -SPACING.screen } });
