import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFontScale } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { OptionTile } from '../../../components/OptionTile';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { Column, Row } from '../../../components/Stack';
import { BASIC_SHAPES, type BasicShape } from '../../../engine/insertion/newGraphics';

export type ShapeChoice = BasicShape | 'background' | 'symbol';

interface ShapeSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onSelect: (choice: ShapeChoice) => void;
}

const SHAPE_ICONS: Record<BasicShape, IconName> = {
  rect: 'square',
  ellipse: 'ellipse',
  line: 'minus',
  polygon: 'hexagon',
  star: 'star',
};

/** Closes before it calls `onSelect`. */
export function ShapeSheet({ isOpen, onClose, onSelect }: ShapeSheetProps): ReactElement {
  const { t } = useTranslation();
  const tileStyle = useFontScale('tile') > 1 ? styles.wideTile : styles.tile;

  function selectChoice(choice: ShapeChoice): void {
    onClose();
    onSelect(choice);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('layers.insert.shapeTitle')}>
      <Row gap="small" style={styles.tiles}>
        {BASIC_SHAPES.map((shape) => (
          <OptionTile
            key={shape}
            title={t(`common.elementTypes.${shape}`)}
            onPress={() => selectChoice(shape)}
            style={tileStyle}
          >
            <Icon name={SHAPE_ICONS[shape]} size="large" />
          </OptionTile>
        ))}
      </Row>
      <Column gap="none">
        <ListRow
          title={t('layers.symbols.title')}
          subtitle={t('layers.insert.symbolsDetail')}
          icon="leaf-outline"
          isFlush
          onPress={() => selectChoice('symbol')}
        />
        <ListRow
          title={t('layerNames.background')}
          subtitle={t('layers.insert.backgroundDetail')}
          icon="color-fill-outline"
          isFlush
          onPress={() => selectChoice('background')}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap' },
  // A long name widens its tile at the cost of the others.
  tile: { flexGrow: 1, minWidth: 50 },
  wideTile: { flexGrow: 1, flexBasis: '30%' },
});
