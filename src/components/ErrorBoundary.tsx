import { Component, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveOpenDocument } from '../store/editor/autosave';
import { useAppDispatch } from '../store/hooks';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen, ScreenBody } from './Screen';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

function RecoveryScreen({ onRecover }: { onRecover: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(saveOpenDocument());
  }, [dispatch]);

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          picture="bandage-outline"
          accent="warning"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button title={t('common.crash.action')} onPress={onRecover} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}

/** Remounts `children` on request after a render error. The store is above it, so no edit is lost. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <RecoveryScreen onRecover={() => this.setState({ hasFailed: false })} />;
  }
}
