import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LabelView } from '../../components/LabelView';
import { Screen } from '../../components/Screen';
import { getSeverity } from '../../engine/render/diagnostics';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useCurrentRecord } from '../../hooks/useRecords';
import { useRenderedLabel } from '../../hooks/useRenderedLabel';
import { elementSelected } from '../../store/editor/editorSlice';
import { selectDocument, selectSelectedElement } from '../../store/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Dock } from './Dock';
import { EditorHeader } from './EditorHeader';
import { NavigationRow } from './NavigationRow';
import { SaveFailureNotice } from './SaveFailureNotice';

export function EditorScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { record } = useCurrentRecord();
  const label = useRenderedLabel(useAppSelector(selectDocument), record);
  const element = useAppSelector(selectSelectedElement);
  const [isLayersOpen, setIsLayersOpen] = useState(false);
  const errorCount = label?.diagnostics.filter((diagnostic) => getSeverity(diagnostic) === 'error').length ?? 0;
  const panel = isLayersOpen ? 'layers' : element ? 'inspector' : 'insert';

  useBackHandler(true, () => {
    if (!navigation.isFocused() || panel === 'insert') return false;
    if (isLayersOpen) setIsLayersOpen(false);
    else dispatch(elementSelected(null));
    return true;
  });

  return (
    <Screen>
      <EditorHeader errorCount={errorCount} />
      <NavigationRow isLayersOpen={isLayersOpen} onToggleLayers={() => setIsLayersOpen(!isLayersOpen)} />
      <SaveFailureNotice />
      <View style={styles.canvas}>
        {label && <LabelView displayList={label.displayList} maxSize={{ w: 300, h: 160 }} />}
      </View>
      {label && (
        <Dock panel={panel} isBesideCanvas={false}>
          {null}
        </Dock>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
