import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { HiddenPanelTitle } from '../../../components/PanelTitle';
import { ART_LAYER, type LabelElement } from '../../../engine/document/elementSchema';
import type { ColorTarget } from '../../../engine/editing/elementColors';
import type { RenderContext } from '../../../engine/render/elementRenderer';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useProGate } from '../../../hooks/useProGate';
import { useCurrentRecord } from '../../../hooks/useRecords';
import type { RenderedLabel } from '../../../hooks/useRenderedLabel';
import { getElementName } from '../../../i18n/elementNames';
import { selectDocument } from '../../../store/editor/selectors';
import { selectIsPro } from '../../../store/entitlementSlice';
import { useAppSelector } from '../../../store/hooks';
import { createStyleHook } from '../../../theme/ThemeProvider';
import { ColorEditor } from './color/ColorEditor';
import { ContentPanel } from './ContentPanel';
import { LockedFeatureRow } from './controls/LockedFeatureRow';
import { PanelScrollView } from './controls/PanelScrollView';
import { ElementNotices } from './ElementNotices';
import { InspectorTabs, type InspectorTab } from './InspectorTabs';
import { PositionPanel } from './PositionPanel';
import { RulesPanel } from './rules/RulesPanel';
import { StylePanel } from './style/StylePanel';
import type { TextFocusHandle } from './text/useTextFocus';

/** The same for every tab and element, so that the canvas above does not refit between them. */
const DOCKED_HEIGHT = 278;

interface InspectorProps {
  element: LabelElement;
  label: RenderedLabel;
  /** Each new value above 0 focuses the content of a text element. */
  textFocusRequestCount: number;
}

interface ElementInspectorProps extends InspectorProps {
  tab: InspectorTab;
  onTabChange: (tab: InspectorTab) => void;
}

function useRenderContext({ resources }: RenderedLabel): RenderContext {
  const document = useAppSelector(selectDocument);
  const validateGs1 = useAppSelector(selectIsPro);
  const { record } = useCurrentRecord();
  return useMemo(
    () => ({ document, record, resources, options: { validateGs1 } }),
    [document, record, resources, validateGs1],
  );
}

/** Returns the feature that the user lacks for changing the content or style of `element`. Moving it is always free. */
function useMissingFeature(element: LabelElement): 'tables' | 'spotLayers' | null {
  const { isLocked } = useProGate();
  if (element.type === 'table' && isLocked('tables')) return 'tables';
  return element.layer !== ART_LAYER && isLocked('spotLayers') ? 'spotLayers' : null;
}

function ElementInspector({
  element,
  label,
  textFocusRequestCount,
  tab,
  onTabChange,
}: ElementInspectorProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [colorTarget, setColorTarget] = useState<ColorTarget | null>(null);
  const textFocusRef = useRef<TextFocusHandle>(null);
  const panelProps = { element, context: useRenderContext(label) };
  const missingFeature = useMissingFeature(element);
  const item = label.displayList.items.find(({ elementId }) => elementId === element.id);
  const diagnostics = label.diagnostics.filter(({ elementId }) => elementId === element.id);
  const notices = <ElementNotices {...panelProps} diagnostics={diagnostics} item={item} />;
  // A notice that appeared during a drag could cover the slider under the finger.
  const [noticesAtTouchStart, setNoticesAtTouchStart] = useState<ReactElement | null>(null);
  if (colorTarget && tab !== 'style') setColorTarget(null);

  useEffect(() => {
    if (textFocusRequestCount > 0) textFocusRef.current?.focusText();
  }, [textFocusRequestCount]);

  return (
    <>
      <View
        aria-hidden={colorTarget !== null}
        onTouchStart={() => setNoticesAtTouchStart(notices)}
        onTouchEnd={() => setNoticesAtTouchStart(null)}
        onTouchCancel={() => setNoticesAtTouchStart(null)}
        style={styles.fill}
      >
        {!colorTarget && <HiddenPanelTitle title={t('layers.row.edit', { name: getElementName(t, element) })} />}
        <InspectorTabs
          elementType={element.type}
          value={tab}
          onChange={onTabChange}
          isKeyboardVisible={isKeyboardVisible}
        />
        <PanelScrollView key={tab}>
          {missingFeature && (tab === 'content' || tab === 'style') && <LockedFeatureRow feature={missingFeature} />}
          {!missingFeature && tab === 'content' && (
            <ContentPanel {...panelProps} textFocusRef={textFocusRef} diagnostics={diagnostics} />
          )}
          {!missingFeature && tab === 'style' && <StylePanel {...panelProps} onEditColor={setColorTarget} />}
          {tab === 'position' && <PositionPanel {...panelProps} item={item} />}
          {tab === 'rules' && <RulesPanel {...panelProps} />}
        </PanelScrollView>
        {!isKeyboardVisible && (noticesAtTouchStart ?? notices)}
      </View>
      {colorTarget && (
        <View style={styles.colorEditor}>
          <HiddenPanelTitle title={t('inspector.color.custom')} />
          <ColorEditor {...panelProps} target={colorTarget} onClose={() => setColorTarget(null)} />
        </View>
      )}
    </>
  );
}

/** Edits the selected element. Only the tab carries over to the next one. */
export function Inspector(props: InspectorProps): ReactElement {
  const { element, textFocusRequestCount } = props;
  const styles = useStyles();
  const isTablet = useIsTablet();
  const [tab, setTab] = useState<InspectorTab>('content');

  const focusRequestKey = `${element.id} ${textFocusRequestCount}`;
  const [handledRequestKey, setHandledRequestKey] = useState(focusRequestKey);
  if (focusRequestKey !== handledRequestKey) {
    setHandledRequestKey(focusRequestKey);
    if (textFocusRequestCount > 0) setTab('content');
  }

  return (
    <View style={isTablet ? styles.fill : styles.docked}>
      <ElementInspector key={element.id} {...props} tab={tab} onTabChange={setTab} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  docked: { height: DOCKED_HEIGHT, flexShrink: 1 },
  fill: { flex: 1 },
  colorEditor: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
}));
