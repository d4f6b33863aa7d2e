import { randomUUID } from 'expo-crypto';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { memoizeControl } from '../../../components/memoizeControl';
import { ProLock, useLockHint } from '../../../components/ProLock';
import { Touchable } from '../../../components/Touchable';
import { duplicateElement, getElementFeature } from '../../../engine/document/duplicateElement';
import { removeElement, reorderElement, sortElements } from '../../../engine/document/elementEdits';
import type { LabelElement } from '../../../engine/document/elementSchema';
import { useProGate } from '../../../hooks/useProGate';
import { elementSelected } from '../../../store/editor/editorSlice';
import { editDocument, updateElement } from '../../../store/editor/edits';
import { selectDocument } from '../../../store/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { Palette } from '../../../theme/colors';
import { SHADOWS, SPACING } from '../../../theme/metrics';
import { ACTION_BAR_HEIGHT } from './canvasView';
import { FloatingPill } from './FloatingPill';

interface ActionButtonProps {
  title: string;
  icon: IconName;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: keyof Palette;
  isDisabled?: boolean;
  isLocked?: boolean;
}

const ActionButton = memoizeControl('onPress', function ActionButton(props: ActionButtonProps): ReactElement {
  const { title, icon, onPress, accessibilityLabel = title, color, isDisabled, isLocked } = props;
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityHint={useLockHint(isLocked)}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
      <AppText aria-hidden variant="footnote" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </AppText>
      {isLocked && <ProLock style={styles.lock} />}
    </Touchable>
  );
});

export const ElementActionBar = memo(function ElementActionBar({ element }: { element: LabelElement }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLocked, runIfUnlocked } = useProGate();
  const elements = useAppSelector((state) => selectDocument(state).elements);
  const index = sortElements(elements).findIndex(({ id }) => id === element.id);
  const feature = getElementFeature(element);

  function addDuplicate(): void {
    const copyId = randomUUID();
    dispatch(editDocument((document) => duplicateElement(document, element, copyId)));
    dispatch(elementSelected(copyId));
  }

  function moveToIndex(targetIndex: number): void {
    dispatch(editDocument((document) => reorderElement(document, element.id, targetIndex)));
  }

  return (
    <FloatingPill role="toolbar" style={styles.bar}>
      <ActionButton
        title={t('common.duplicate')}
        icon="copy-outline"
        isLocked={isLocked(feature)}
        onPress={() => runIfUnlocked(feature, addDuplicate)}
      />
      <ActionButton
        title={t('editor.action.forward')}
        accessibilityLabel={t('editor.action.forwardName')}
        icon="arrow-up"
        isDisabled={index === elements.length - 1}
        onPress={() => moveToIndex(index + 1)}
      />
      <ActionButton
        title={t('editor.action.back')}
        accessibilityLabel={t('editor.action.backName')}
        icon="arrow-down"
        isDisabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <ActionButton
        title={t(element.locked ? 'editor.action.unlock' : 'editor.action.lock')}
        icon={element.locked ? 'lock-closed' : 'lock-open-outline'}
        onPress={() => dispatch(updateElement(element, { locked: !element.locked }))}
      />
      <ActionButton
        title={t('common.delete')}
        icon="trash-outline"
        color="error"
        isDisabled={element.locked}
        onPress={() => dispatch(editDocument((document) => removeElement(document, element.id)))}
      />
    </FloatingPill>
  );
});

const styles = StyleSheet.create({
  bar: { height: ACTION_BAR_HEIGHT, flexShrink: 1, paddingHorizontal: SPACING.gap, boxShadow: SHADOWS.floating },
  button: { minWidth: 52, flexShrink: 1, alignItems: 'center', paddingHorizontal: SPACING.tiny },
  lock: { position: 'absolute', top: -SPACING.tiny, right: SPACING.tiny },
});
