import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import type { ComparedValue } from '../../engine/barcode/compareScan';
import { EAN_UPC_STRUCTURES } from '../../engine/barcode/eanUpcStructures';
import type { CodeType } from '../../engine/barcode/symbologies';
import { splitIntoCharacters, splitIntoRuns } from '../../engine/scan/valueSegments';
import { ACCENTS, type Accent } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';

interface MarkedValueProps {
  codeType: CodeType;
  value: ComparedValue;
  /** The fill behind differing characters. */
  accent: Accent;
}

interface CodeValueProps extends MarkedValueProps {
  title: string;
  caption: string | undefined;
}

/** An ITF-14 is the longest value that fits on one line of cells on a small phone. */
const MAX_CELL_COUNT = 14;

/** Gives each character a cell, so that two values line up, in the groups that are printed under the bars. */
function CharacterCells({ codeType, value, accent }: MarkedValueProps): ReactElement {
  const groups = EAN_UPC_STRUCTURES[codeType]?.digitGroups ?? [];
  const groupStarts = groups.at(-1)?.end === value.text.length ? groups.slice(1).map(({ start }) => start) : [];
  return (
    <Row gap="none">
      {splitIntoCharacters(value).map(({ text, isDifferent }, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            groupStarts.includes(index) && styles.groupStart,
            isDifferent && { backgroundColor: ACCENTS[accent] },
          ]}
        >
          <AppText variant="code" color={isDifferent ? 'onAccent' : 'text'} align="center">
            {text}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

function WrappedText({ value, accent }: MarkedValueProps): ReactElement {
  return (
    <AppText variant="mono">
      {splitIntoRuns(value).map(({ text, isDifferent }, index) =>
        isDifferent ? (
          <AppText key={index} variant="mono" color="onAccent" style={{ backgroundColor: ACCENTS[accent] }}>
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

export function CodeValue({ title, caption, ...valueProps }: CodeValueProps): ReactElement {
  const { text } = valueProps.value;
  return (
    <Column
      accessible
      aria-label={[`${title}: ${text}`, caption].filter(Boolean).join(', ')}
      gap="small"
      style={styles.block}
    >
      <Row>
        <AppText variant="section" color="textSecondary">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="right" numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
      </Row>
      {text.length <= MAX_CELL_COUNT ? <CharacterCells {...valueProps} /> : <WrappedText {...valueProps} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACING.medium, paddingVertical: 12 },
  caption: { flex: 1 },
  cell: { width: 22, flexShrink: 1, marginRight: 2, paddingVertical: SPACING.tiny, borderRadius: RADII.small },
  groupStart: { marginLeft: SPACING.small },
});
