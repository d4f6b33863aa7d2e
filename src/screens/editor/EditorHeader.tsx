import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ExitButton } from '../../components/ScreenHeader';
import { Row } from '../../components/Stack';
import { editRedone, editUndone } from '../../store/editor/history';
import { selectCanRedo, selectCanUndo } from '../../store/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';
import { LabelTitle } from './LabelTitle';
import { useIsNarrowWindow } from './useIsNarrowWindow';

function PrintButton({ errorCount }: { errorCount: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const icon = useIsNarrowWindow() ? undefined : 'print';
  return (
    <View style={styles.print}>
      <Button title={t('editor.print')} icon={icon} isCompact onPress={() => navigation.navigate('Export')} />
      {errorCount > 0 && (
        <View accessible role="status" aria-label={t('editor.errorCount', { count: errorCount })} style={styles.badge}>
          <AppText variant="mono" color="background">
            {errorCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

export const EditorHeader = memo(function EditorHeader({ errorCount }: { errorCount: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);
  return (
    <Row gap="none" style={[styles.header, useIsNarrowWindow() && styles.narrowHeader]}>
      <Row grow>
        <ExitButton exit="back" />
        <LabelTitle />
      </Row>
      <IconButton
        icon="arrow-undo"
        label={t('editor.undo')}
        isDisabled={!canUndo}
        onPress={() => dispatch(editUndone())}
      />
      <IconButton
        icon="arrow-redo"
        label={t('editor.redo')}
        isDisabled={!canRedo}
        onPress={() => dispatch(editRedone())}
      />
      <PrintButton errorCount={errorCount} />
    </Row>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  header: { minHeight: 52, paddingTop: SPACING.tiny, paddingHorizontal: SPACING.screen },
  narrowHeader: { paddingHorizontal: SPACING.gap },
  print: { marginLeft: SPACING.tiny },
  badge: {
    position: 'absolute',
    top: -SPACING.small,
    right: -SPACING.small,
    minWidth: 23,
    minHeight: 23,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
