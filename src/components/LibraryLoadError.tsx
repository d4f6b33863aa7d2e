import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../store/hooks';
import { loadLibrary } from '../store/library/loading';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LibraryLoadError(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      picture="alert-circle-outline"
      accent="error"
      title={t('library.loadError.title')}
      message={t('library.loadError.message')}
    >
      <Button title={t('common.tryAgain')} onPress={() => dispatch(loadLibrary())} />
    </EmptyState>
  );
}
