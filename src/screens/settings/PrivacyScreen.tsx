import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/ListRow';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Row } from '../../components/Stack';

/** The text must agree with PRIVACY.md. */
const TOPICS = [
  { id: 'labels', icon: 'pricetags-outline' },
  { id: 'sync', icon: 'cloud-outline' },
  { id: Platform.OS === 'ios' ? 'ios' : 'android', icon: 'phone-portrait-outline' },
  { id: 'permissions', icon: 'camera-outline' },
  { id: 'purchase', icon: 'card-outline' },
  { id: 'deletion', icon: 'trash-outline' },
  { id: 'contact', icon: 'mail-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.privacy.title')} exit="back" />
      <ScreenBody>
        <EmptyState
          picture="shield-checkmark-outline"
          title={t('settings.privacy.headline')}
          message={t('settings.privacy.intro')}
        />
        {TOPICS.map(({ id, icon }) => (
          <Card key={id}>
            <Row>
              <IconTile icon={icon} />
              <AppText role="heading" variant="heading" style={styles.title}>
                {t(`settings.privacy.${id}.title`)}
              </AppText>
            </Row>
            <AppText color="textSecondary">{t(`settings.privacy.${id}.text`)}</AppText>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
