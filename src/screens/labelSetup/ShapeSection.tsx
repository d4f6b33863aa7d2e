import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { findBuiltInStock } from '../../catalog/stocks';
import { Notice } from '../../components/Notice';
import { OptionTile } from '../../components/OptionTile';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { createDie } from '../../engine/document/createDocument';
import { changeOutline } from '../../engine/document/labelSetup';
import { DIE_SHAPES, type DieShape } from '../../engine/document/schema';
import type { Size } from '../../engine/geometry/box';
import { createDiePath } from '../../engine/geometry/die';
import { formatPathData } from '../../engine/geometry/path';
import { getStockName } from '../../i18n/stockNames';
import { ACCENTS, applyOpacity } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { SetupForm } from './useSetupForm';

const ICON_SIZE = { w: 52, h: 36 };
const ICON_EDGE_LENGTHS = { radius: 8, holeDiameter: 6 };
const SHAPE_SIZES: Record<DieShape, Size> = {
  rect: { w: 42, h: 28 },
  rounded: { w: 42, h: 28 },
  circle: { w: 32, h: 32 },
  ellipse: { w: 44, h: 28 },
  pill: { w: 48, h: 23 },
  swing: { w: 25, h: 34 },
};

function ShapeIcon({ shape, isSelected }: { shape: DieShape; isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  const die = { ...createDie(shape, SHAPE_SIZES[shape]), ...ICON_EDGE_LENGTHS };
  return (
    <Svg aria-hidden width={ICON_SIZE.w} height={ICON_SIZE.h} style={styles.icon}>
      <Path
        d={formatPathData(createDiePath(die))}
        transform={`translate(${(ICON_SIZE.w - die.w) / 2} ${(ICON_SIZE.h - die.h) / 2})`}
        fill={isSelected ? ACCENTS.selection : applyOpacity(colors.text, 0.08)}
        fillRule="evenodd"
        stroke={isSelected ? colors.selection : colors.text}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function ShapeSection({ form }: { form: SetupForm }): ReactElement {
  const { t } = useTranslation();
  const builtInStock = findBuiltInStock(form.stock.id);
  return (
    <Section title={t('newLabel.shape.title')}>
      <Row gap="small" role="radiogroup" style={styles.grid}>
        {DIE_SHAPES.map((shape) => (
          <OptionTile
            key={shape}
            title={t(`newLabel.shape.${shape}`)}
            isSelected={shape === form.die.shape}
            onPress={() => form.selectSetup(changeOutline(form.setup, { shape }))}
            style={styles.tile}
          >
            <ShapeIcon shape={shape} isSelected={shape === form.die.shape} />
          </OptionTile>
        ))}
      </Row>
      {builtInStock && builtInStock.dieShape !== form.die.shape && (
        <Notice tone="info" message={t('newLabel.shape.precut', { stock: getStockName(t, builtInStock) })} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '30%', minHeight: 72, paddingVertical: SPACING.tiny },
  icon: { marginBottom: -SPACING.tiny },
});
