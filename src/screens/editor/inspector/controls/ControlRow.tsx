import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Row } from '../../../../components/Stack';

/** A label with its control at the right. */
export function ControlRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row>
      <AppText variant="button" style={styles.label}>
        {label}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
