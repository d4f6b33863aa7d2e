import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Stack';

/** Lays fields out in equal columns. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="small" style={styles.row}>
      {Children.map(children, (field) => (field ? <Column grow>{field}</Column> : null))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
