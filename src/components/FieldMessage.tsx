import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Severity } from '../engine/render/diagnostics';
import { useLiveRegion } from '../hooks/useLiveRegion';
import { AppText, FontScaleLimit } from './AppText';
import { Icon } from './Icon';
import { TONES } from './Notice';
import { Row } from './Stack';

/** The problem under a field. A screen reader announces it when it appears or changes. */
export function FieldMessage({ severity, message }: { severity: Severity; message: string }): ReactElement {
  useLiveRegion(message);
  return (
    <Row gap="tiny" role="alert" aria-live="polite">
      <Icon name={TONES[severity].icon} size="small" color={severity} />
      <FontScaleLimit area="panel">
        <AppText variant="caption" color={severity} style={styles.message}>
          {message}
        </AppText>
      </FontScaleLimit>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
