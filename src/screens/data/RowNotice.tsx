import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipList } from '../../components/ChipList';
import { Notice, TONES, type NoticeProps } from '../../components/Notice';
import { getAccentTint } from '../../theme/colors';
import { ICON_SIZES, RADII, SPACING } from '../../theme/metrics';
import { useRowOpener } from './useRowOpener';

interface RowNoticeProps<Cell> extends NoticeProps {
  cells: readonly Cell[];
  getLabel: (cell: Cell) => string;
}

/** A notice about some cells, each with a chip that opens its row for editing. */
export function RowNotice<Cell extends { rowIndex: number }>({
  cells,
  getLabel,
  ...noticeProps
}: RowNoticeProps<Cell>): ReactElement {
  const openRow = useRowOpener();
  return (
    <View style={[styles.container, { backgroundColor: getAccentTint(TONES[noticeProps.tone].accent) }]}>
      <Notice {...noticeProps} style={styles.notice} />
      <ChipList
        data={cells}
        keyExtractor={(cell) => getLabel(cell)}
        renderItem={({ item }) => <Chip label={getLabel(item)} onPress={() => openRow(item.rowIndex)} />}
        contentContainerStyle={styles.chips}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.tiny, borderRadius: RADII.input, overflow: 'hidden' },
  notice: { minHeight: 0, paddingVertical: 2, backgroundColor: 'transparent' },
  chips: { paddingLeft: SPACING.gap + ICON_SIZES.medium + SPACING.small, paddingRight: SPACING.gap },
});
