import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFocusedInputReveal } from '../../../../hooks/useFocusedInputReveal';
import { SPACING } from '../../../../theme/metrics';

export function PanelScrollView({ children }: { children: ReactNode }): ReactElement {
  const { scrollViewProps, contentProps } = useFocusedInputReveal();
  return (
    <ScrollView
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
    >
      <View {...contentProps} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.gap,
  },
});
