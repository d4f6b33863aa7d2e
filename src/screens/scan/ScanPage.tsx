import { useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

/** The pushed route has a back button, and the tab has none. */
export function ScanHeader({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenHeader title={t('scan.title')} exit={useRoute().name === 'ScanCheck' ? 'back' : undefined}>
      {children}
    </ScreenHeader>
  );
}

/** Any state of Scan check that does not show the camera. */
export function ScanPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen>
      <ScanHeader />
      <ScreenBody>{children}</ScreenBody>
    </Screen>
  );
}
