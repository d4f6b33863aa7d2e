import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking } from 'react-native';
import { useTaskRunner } from '../../hooks/useTaskRunner';
import type { CameraPermission } from '../../services/scanner/scanner';
import { useAppDispatch, useRuntime } from '../../store/hooks';
import { messageShown } from '../../store/messageSlice';

export interface CameraAccess {
  status: CameraPermission | 'checking' | 'failed';
  /** False while the screen is not focused or the app is in the background, when the camera must be released. */
  isActive: boolean;
  reportFailure(): void;
  /** Asks for permission, opens the system settings or starts the camera again, as `status` requires. */
  requestAccess(): void;
}

function useIsInForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

/** Checks the permission each time the screen becomes active, because the user may have changed it meanwhile. */
export function useCamera(): CameraAccess {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scanner } = useRuntime().services;
  const { runTask } = useTaskRunner();
  const [status, setStatus] = useState<CameraAccess['status']>('checking');
  const isInForeground = useIsInForeground();
  const isActive = useIsFocused() && isInForeground;
  const reportFailure = useCallback(() => setStatus('failed'), []);

  useEffect(() => {
    if (isActive) scanner.getPermission().then(setStatus, reportFailure);
  }, [isActive, scanner, reportFailure]);

  function openSettings(): Promise<unknown> {
    return Linking.openSettings().catch(() =>
      dispatch(messageShown({ tone: 'error', text: t('scan.camera.settingsError') })),
    );
  }

  function requestPermission(): Promise<void> {
    return scanner.requestPermission().then(setStatus, reportFailure);
  }

  return {
    status,
    isActive,
    reportFailure,
    requestAccess: () => runTask(status === 'denied' ? openSettings : requestPermission),
  };
}
