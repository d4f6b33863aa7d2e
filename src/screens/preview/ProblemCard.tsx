import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CHIP_GAP, ChipList } from '../../components/ChipList';
import { Icon } from '../../components/Icon';
import { TONES } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { Severity } from '../../engine/render/diagnostics';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { ICON_SIZES, SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';

export const MAX_INLINE_CHIP_COUNT = 2;
const TEXT_INDENT = SPACING.medium + ICON_SIZES.medium + SPACING.small;

interface ProblemCardProps {
  severity: Severity;
  title: string;
  detail: string;
  /** The element or column at fault. */
  source: string;
  accessibilityHint: string;
  onPress: () => void;
  /** The records or rows at fault. */
  chipIndexes: readonly number[];
  renderChip: (index: number) => ReactElement;
  /** Buttons that solve the problem. */
  children?: ReactNode;
}

function ProblemSummary(props: ProblemCardProps & { trailingWidth: number }): ReactElement {
  const { severity } = props;
  const { t } = useTranslation();
  return (
    <Touchable role="button" accessibilityHint={props.accessibilityHint} onPress={props.onPress} style={styles.summary}>
      <Row gap="small" style={styles.header}>
        <Icon name={TONES[severity].icon} color={severity} />
        <Row grow gap="none" style={styles.titleLine}>
          <AppText variant="row" style={styles.title}>
            {props.title}
          </AppText>
          <AppText variant="monoSmall" color={severity}>
            {t(`preview.severity.${severity}`)}
          </AppText>
        </Row>
      </Row>
      <View style={[styles.indented, { marginRight: props.trailingWidth }]}>
        <AppText variant="caption">{props.detail}</AppText>
        <Row gap="tiny">
          <AppText variant="monoSmall" color="textSecondary" numberOfLines={1} style={styles.source}>
            {props.source}
          </AppText>
          <Icon name="chevron-forward" size="tiny" color="textSecondary" />
        </Row>
      </View>
    </Touchable>
  );
}

export function ProblemCard(props: ProblemCardProps): ReactElement {
  const { chipIndexes, renderChip } = props;
  const [inlineChipsSize, handleInlineChipsLayout] = useLayoutSize({ w: TOUCH_TARGET_SIZE, h: TOUCH_TARGET_SIZE });
  const hasChipList = chipIndexes.length > MAX_INLINE_CHIP_COUNT;
  const hasInlineChips = chipIndexes.length > 0 && !hasChipList;
  return (
    <Card style={styles.card}>
      <View>
        <ProblemSummary {...props} trailingWidth={hasInlineChips ? inlineChipsSize.w : 0} />
        {hasInlineChips && (
          <Row onLayout={handleInlineChipsLayout} style={styles.inlineChips}>
            {chipIndexes.map((index) => (
              <Fragment key={index}>{renderChip(index)}</Fragment>
            ))}
          </Row>
        )}
      </View>
      {hasChipList && (
        <ChipList
          data={chipIndexes}
          keyExtractor={String}
          renderItem={({ item }) => renderChip(item)}
          contentContainerStyle={styles.indented}
        />
      )}
      <Row gap="none" style={[styles.indented, styles.actions]}>
        {props.children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingBottom: 6, overflow: 'hidden' },
  summary: { gap: 6, paddingTop: SPACING.gap, paddingBottom: SPACING.tiny },
  header: { paddingHorizontal: SPACING.medium },
  titleLine: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.small },
  title: { flexShrink: 1 },
  indented: { paddingLeft: TEXT_INDENT, paddingRight: SPACING.medium },
  source: { flexShrink: 1, paddingVertical: 2 },
  // They lie over the summary instead of inside it, because a screen reader does not reach nested buttons.
  inlineChips: { position: 'absolute', right: SPACING.gap, bottom: 0, gap: CHIP_GAP },
  actions: { flexWrap: 'wrap', columnGap: SPACING.screen },
});
