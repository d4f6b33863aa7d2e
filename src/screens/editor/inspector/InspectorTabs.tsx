import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { SegmentedPicker } from '../../../components/SegmentedPicker';
import type { ElementType } from '../../../engine/document/elementSchema';
import { useProGate } from '../../../hooks/useProGate';
import { elementSelected } from '../../../store/editor/editorSlice';
import { useAppDispatch } from '../../../store/hooks';
import { PanelHeader } from './controls/PanelHeader';

export type InspectorTab = 'content' | 'style' | 'position' | 'rules';

interface InspectorTabsProps {
  elementType: ElementType;
  value: InspectorTab;
  onChange: (tab: InspectorTab) => void;
  isKeyboardVisible: boolean;
}

export const InspectorTabs = memo(function InspectorTabs({
  elementType,
  value,
  onChange,
  isKeyboardVisible,
}: InspectorTabsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLocked, runIfUnlocked } = useProGate();
  return (
    <PanelHeader>
      <SegmentedPicker
        role="tab"
        label={t('inspector.tabs.name')}
        options={[
          { value: 'content', label: t(`inspector.tabs.${elementType}`) },
          { value: 'style', label: t('inspector.tabs.style') },
          { value: 'position', label: t('inspector.tabs.position') },
          { value: 'rules', label: t('inspector.tabs.rules'), isLocked: isLocked('rules') },
        ]}
        value={value}
        onChange={(tab) => (tab === 'rules' ? runIfUnlocked('rules', () => onChange(tab)) : onChange(tab))}
        style={styles.tabs}
      />
      {/* The keyboard of a multi-line field has no key that closes it. */}
      {isKeyboardVisible ? (
        <IconButton
          icon="keyboard-close-outline"
          variant="raised"
          label={t('inspector.hideKeyboard')}
          onPress={Keyboard.dismiss}
        />
      ) : (
        <IconButton
          icon="checkmark"
          variant="raised"
          label={t('common.done')}
          onPress={() => dispatch(elementSelected(null))}
        />
      )}
    </PanelHeader>
  );
});

const styles = StyleSheet.create({ tabs: { flex: 1 } });
