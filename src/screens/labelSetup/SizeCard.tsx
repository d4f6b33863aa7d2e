import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/FieldRow';
import { Notice } from '../../components/Notice';
import { LengthField } from '../../components/NumberField';
import { useContentWidth } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { UnitPicker } from '../../components/UnitPicker';
import { findCellSize } from '../../engine/document/customStock';
import { changeOutline } from '../../engine/document/labelSetup';
import { convertToUnit } from '../../engine/geometry/units';
import { LIMITS } from '../../engine/limits';
import { useFormatters } from '../../hooks/useLocale';
import { describeStockCapacity } from '../../i18n/stockNames';
import { BORDER_WIDTHS, SPACING } from '../../theme/metrics';
import { CardTitle } from './CardTitle';
import { DimensionDrawing } from './DimensionDrawing';
import type { SetupForm } from './useSetupForm';

const FIELD_COLUMN_WIDTH = 112;
/** The height of the two fields beside it. */
const DRAWING_HEIGHT = 146;

function SizeHeader({ form }: { form: SetupForm }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { setup, die } = form;
  const [bleed, safeInset] = [die.bleed, die.safeInset].map((length) =>
    formatNumber(convertToUnit(length, setup.unit)),
  );
  return (
    <Row>
      <Column grow>
        <CardTitle title={t('newLabel.size.title')} detail={t('newLabel.size.margins', { bleed, safeInset })} />
      </Column>
      <UnitPicker
        label={t('newLabel.size.unit')}
        value={setup.unit}
        onChange={(unit) => form.selectSetup({ ...setup, unit })}
      />
    </Row>
  );
}

function SideField({ form, side }: { form: SetupForm; side: 'w' | 'h' | 'diameter' }): ReactElement {
  const { t } = useTranslation();
  const { setup, die } = form;
  return (
    <LengthField
      label={t(`newLabel.size.${side}`)}
      unit={setup.unit}
      value={side === 'h' ? die.h : die.w}
      min={LIMITS.minLabelSide}
      max={LIMITS.maxLabelSide}
      onChange={(length) =>
        form.changeSetup(changeOutline(setup, side === 'diameter' ? { w: length, h: length } : { [side]: length }))
      }
      onValidityChange={form.setIsValid}
    />
  );
}

function PaperFitNotice({ form: { setup, die } }: { form: SetupForm }): ReactElement | null {
  const { t } = useTranslation();
  if (setup.builtInStock || setup.media === 'roll' || findCellSize(die, setup.media)) return null;
  return (
    <Notice tone="warning" message={t('newLabel.media.tooLarge', { paper: t(`newLabel.media.${setup.media}`) })} />
  );
}

/** With `hasDrawing`, the fields stand beside the drawing, so that both stay in view above the keyboard. */
export function SizeCard({ form, hasDrawing }: { form: SetupForm; hasDrawing?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { setup, die, stock } = form;
  const isCustom = setup.builtInStock === null;
  const sides = die.shape === 'circle' ? (['diameter'] as const) : (['w', 'h'] as const);
  const fields = sides.map((side) => <SideField key={side} form={form} side={side} />);
  const innerWidth = useContentWidth() - 2 * (SPACING.medium + BORDER_WIDTHS.regular);
  const drawingSize = { w: innerWidth - (isCustom ? FIELD_COLUMN_WIDTH + SPACING.medium : 0), h: DRAWING_HEIGHT };

  return (
    <Card>
      <SizeHeader form={form} />
      {hasDrawing ? (
        <Row gap="medium" style={styles.drawingRow}>
          {isCustom && <Column style={styles.fieldColumn}>{fields}</Column>}
          <DimensionDrawing die={die} unit={setup.unit} size={drawingSize} caption={describeStockCapacity(t, stock)} />
        </Row>
      ) : (
        isCustom && <FieldRow>{fields}</FieldRow>
      )}
      <PaperFitNotice form={form} />
    </Card>
  );
}

const styles = StyleSheet.create({
  drawingRow: { alignItems: 'flex-start' },
  fieldColumn: { width: FIELD_COLUMN_WIDTH },
});
