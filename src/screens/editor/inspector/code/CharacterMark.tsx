import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Row } from '../../../../components/Stack';
import { INPUT_PADDING } from '../../../../components/TextField';
import { ACCENTS, type Accent } from '../../../../theme/colors';
import { RADII, SPACING } from '../../../../theme/metrics';

/** A payload of this length stays on one line of its field, so a mark can be laid over it. */
export const MAX_INLINE_LENGTH = 14;
/** Characters on each side of the marked one. */
const EXCERPT_RADIUS = 9;

interface MarkProps {
  text: string;
  /** The UTF-16 index of the marked character. */
  index: number;
}

function getCharacter({ text, index }: MarkProps): string {
  return Array.from(text.slice(index, index + 2))[0] ?? ' ';
}

function Highlight({ character, accent }: { character: string; accent: Accent }): ReactElement {
  return (
    <View style={[styles.highlight, { backgroundColor: ACCENTS[accent] }]}>
      <AppText variant="code" color="onAccent" numberOfLines={1}>
        {character.replace(/\s/, '\u00a0')}
      </AppText>
    </View>
  );
}

/** Covers one character of the input in whose frame it lies. An invisible copy of the text before it sets its position. */
export function CharacterMark({ text, index, accent }: MarkProps & { accent: Accent }): ReactElement {
  return (
    <Row gap="none" aria-hidden style={styles.overlay}>
      <AppText variant="code" style={styles.spacer}>
        {text.slice(0, index)}
      </AppText>
      <Highlight character={getCharacter({ text, index })} accent={accent} />
    </Row>
  );
}

/** Shows the invalid character of a long payload between its neighbours. */
export function PayloadExcerpt({ text, index }: MarkProps): ReactElement {
  const character = getCharacter({ text, index });
  const start = Math.max(0, index - EXCERPT_RADIUS);
  const end = index + character.length + EXCERPT_RADIUS;
  return (
    <Row gap="none" aria-hidden style={styles.excerpt}>
      <AppText variant="code" color="textSecondary" numberOfLines={1}>
        {(start > 0 ? '…' : '') + text.slice(start, index)}
      </AppText>
      <Highlight character={character} accent="error" />
      <AppText variant="code" color="textSecondary" numberOfLines={1} style={styles.suffix}>
        {text.slice(index + character.length, end) + (end < text.length ? '…' : '')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, bottom: 0, left: INPUT_PADDING, pointerEvents: 'none' },
  spacer: { opacity: 0 },
  highlight: { paddingHorizontal: 1, borderRadius: RADII.small / 2 },
  excerpt: { paddingHorizontal: INPUT_PADDING, paddingTop: SPACING.small },
  suffix: { flexShrink: 1 },
});
