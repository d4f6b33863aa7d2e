import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FontScaleLimit } from '../../components/AppText';
import { LoadingState } from '../../components/EmptyState';
import { HiddenPanelTitle } from '../../components/PanelTitle';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { getSeverity } from '../../engine/render/diagnostics';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useCurrentRecord } from '../../hooks/useRecords';
import { useRenderedLabel } from '../../hooks/useRenderedLabel';
import { selectDocument, selectSelectedElement } from '../../store/editor/selectors';
import { useAppSelector } from '../../store/hooks';
import { Canvas } from './canvas/Canvas';
import { BottomDock, SideDock } from './Dock';
import { EditorHeader } from './EditorHeader';
import { InsertBar } from './insert/InsertBar';
import { Inspector } from './inspector/Inspector';
import { LayersPanel } from './layers/LayersPanel';
import { NavigationRow } from './NavigationRow';
import { SaveFailureNotice } from './SaveFailureNotice';
import { useEditorPanel } from './useEditorPanel';

/** With less height above the keyboard, the header gives its space to the label. */
const MIN_HEIGHT_WITH_HEADER = 460;

export function EditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { record } = useCurrentRecord();
  const label = useRenderedLabel(useAppSelector(selectDocument), record);
  const element = useAppSelector(selectSelectedElement);
  const { panel, hasPanelChanged, textFocusRequestCount, toggleLayers, editText } = useEditorPanel();
  const errorCount = label?.diagnostics.filter((diagnostic) => getSeverity(diagnostic) === 'error').length ?? 0;

  const { height } = useWindowDimensions();
  const isTablet = useIsTablet();
  // The layout changes once, not with each frame of the keyboard's animation, because every change redraws the canvas.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const isTyping = useIsFocused() && keyboardHeight > 0 && panel === 'inspector';

  const panelContent =
    label &&
    {
      insert: <InsertBar />,
      inspector: element && <Inspector element={element} label={label} textFocusRequestCount={textFocusRequestCount} />,
      layers: <LayersPanel label={label} onClose={toggleLayers} />,
    }[panel];

  return (
    <Screen>
      <View style={isTyping && height - keyboardHeight < MIN_HEIGHT_WITH_HEADER && styles.hidden}>
        <FontScaleLimit area="bar">
          <EditorHeader errorCount={errorCount} />
        </FontScaleLimit>
        {(isTablet || !isTyping) && <NavigationRow isLayersOpen={panel === 'layers'} onToggleLayers={toggleLayers} />}
        <SaveFailureNotice />
      </View>
      {label ? (
        <View style={[styles.body, isTyping && { marginBottom: keyboardHeight }]}>
          <Column grow gap="none">
            <FontScaleLimit area="bar">
              <Canvas label={label} isCompact={isTyping || (panel === 'layers' && !isTablet)} onEditText={editText} />
            </FontScaleLimit>
            <BottomDock panel={isTablet ? 'insert' : panel} isAboveKeyboard={isTyping}>
              {panel === 'insert' && hasPanelChanged && <HiddenPanelTitle title={t('layers.insert.title')} />}
              {isTablet ? <InsertBar /> : panelContent}
            </BottomDock>
          </Column>
          {isTablet && panel !== 'insert' && <SideDock isAboveKeyboard={isTyping}>{panelContent}</SideDock>}
        </View>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
});
