import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FontScaleLimit } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SchemeOverride } from '../../components/SchemeOverride';
import { Column, Row } from '../../components/Stack';
import { TemplateCollage } from '../../components/TemplateCollage';
import { selectIsPro } from '../../store/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { ACCENTS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';

export function ProCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useAppSelector(selectIsPro);
  return (
    <SchemeOverride scheme="light">
      <Row gap="tiny" style={styles.card}>
        <Column grow gap="tiny" style={styles.text}>
          <AppText role="heading" variant="title">
            Peelpress Pro
          </AppText>
          <FontScaleLimit area="panel">
            <AppText variant="caption">{t(isPro ? 'settings.proCard.thanks' : 'settings.proCard.pitch')}</AppText>
          </FontScaleLimit>
          <Button
            variant={isPro ? 'secondary' : 'inverse'}
            icon={isPro ? 'checkmark-circle' : undefined}
            isCompact
            title={t(isPro ? 'settings.proCard.unlocked' : 'settings.proCard.action')}
            onPress={() => navigation.navigate('Paywall')}
            style={styles.button}
          />
        </Column>
        <View style={styles.collage}>
          <TemplateCollage layout="proCard" />
        </View>
      </Row>
    </SchemeOverride>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.small,
    borderRadius: RADII.dialog,
    backgroundColor: ACCENTS.pro,
  },
  text: { paddingVertical: SPACING.medium },
  button: { alignSelf: 'flex-start', marginTop: SPACING.tiny },
  collage: { width: '45%', maxWidth: 180 },
});
