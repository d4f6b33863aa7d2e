import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Stack';

interface SectionProps {
  title: string;
  action?: { title: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="small">
      <Row style={action && styles.headerWithAction}>
        <AppText role="heading" variant="section" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
        {action && <Button variant="link" {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The action's touch target extends into the surrounding gaps.
  headerWithAction: { marginTop: -SPACING.medium, marginBottom: -SPACING.gap },
  title: { flex: 1 },
});
