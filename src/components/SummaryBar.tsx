import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FontScaleLimit } from './AppText';
import { Column, Row } from './Stack';

interface SummaryBarProps {
  title: string;
  /** Text, or a control, under the title. */
  detail?: ReactNode;
  /** The screen's primary button. */
  children: ReactNode;
}

/** A screen footer that states the result beside the next step. */
export function SummaryBar({ title, detail, children }: SummaryBarProps): ReactElement {
  return (
    <FontScaleLimit area="bar">
      <Row>
        <Column grow gap="none" aria-live="polite">
          <AppText variant="row">{title}</AppText>
          {typeof detail === 'string' ? (
            <AppText variant="monoSmall" color="textSecondary">
              {detail}
            </AppText>
          ) : (
            detail
          )}
        </Column>
        <View style={styles.action}>{children}</View>
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({ action: { maxWidth: '55%' } });
