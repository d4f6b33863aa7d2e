import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface ScreenHeaderProps {
  title: string;
  /** The button that leaves a pushed screen. A tab has none, and gets the large title. */
  exit?: 'back' | 'close';
  /** Trailing controls. */
  children?: ReactNode;
}

const EXIT_ICONS = { back: 'chevron-back', close: 'close' } as const;

export function ExitButton({ exit }: { exit: 'back' | 'close' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.exit}>
      <IconButton icon={EXIT_ICONS[exit]} label={t(`common.${exit}`)} onPress={navigation.goBack} />
    </View>
  );
}

export function ScreenHeader({ title, exit, children }: ScreenHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      {exit && <ExitButton exit={exit} />}
      <AppText
        role="heading"
        variant={exit ? 'title' : 'largeTitle'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACING.screen },
  // Aligns the visible disc, not its touch target, with the screen margin.
  exit: { marginHorizontal: -SPACING.tiny },
  title: { flex: 1 },
});
