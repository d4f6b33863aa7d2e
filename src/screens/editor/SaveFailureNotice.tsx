import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimit } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { saveOpenDocument } from '../../store/editor/autosave';
import { selectSaveFailure } from '../../store/editor/saveSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';

export function SaveFailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectSaveFailure);
  if (!failure) return null;
  return (
    <View style={styles.container}>
      <FontScaleLimit area="panel">
        <Notice
          tone="error"
          message={t(`editor.saveFailure.${failure}`)}
          action={{ title: t('common.tryAgain'), onPress: () => void dispatch(saveOpenDocument()) }}
        />
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.gap, paddingBottom: SPACING.small } });
