import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ToggleRow } from '../../components/ListRow';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { Column } from '../../components/Stack';
import { MEDIA_IDS } from '../../engine/document/customStock';
import { useFormatters } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/joinDetails';
import { describeStockCapacity } from '../../i18n/stockNames';
import { CardTitle } from './CardTitle';
import type { SetupForm } from './useSetupForm';

/** Chooses which side of the label runs across the roll. */
function RollWidthPicker({ form }: { form: SetupForm }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { setup, die } = form;
  const [width, height] = [die.w, die.h].map((length) => formatLength(length, setup.unit));
  if (width === height) return null;
  return (
    <Column gap="tiny">
      <AppText aria-hidden variant="caption" color="textSecondary">
        {t('newLabel.media.rollWidth')}
      </AppText>
      <SegmentedPicker
        label={t('newLabel.media.rollWidth')}
        options={[
          { value: false, label: width },
          { value: true, label: height },
        ]}
        value={setup.isRotatedOnRoll}
        onChange={(isRotatedOnRoll) => form.selectSetup({ ...setup, isRotatedOnRoll })}
      />
    </Column>
  );
}

/** The sheet or roll of a custom stock. It is absent for a built-in one. */
export function MediaCard({ form }: { form: SetupForm }): ReactElement | null {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { setup, stock } = form;
  if (setup.builtInStock) return null;

  const pageSize = formatSize({ w: stock.pageW, h: stock.pageH }, setup.unit);
  const detail = joinDetails([pageSize, stock.kind === 'sheet' && describeStockCapacity(t, stock)]);
  return (
    <Card>
      <CardTitle title={t('newLabel.media.title')} detail={detail} />
      <SegmentedPicker
        label={t('newLabel.media.title')}
        options={MEDIA_IDS.map((value) => ({ value, label: t(`newLabel.media.${value}`) }))}
        value={setup.media}
        onChange={(media) => form.selectSetup({ ...setup, media })}
      />
      {setup.media === 'roll' ? (
        <RollWidthPicker form={form} />
      ) : (
        <ToggleRow
          title={t('newLabel.media.cutLines')}
          subtitle={t('newLabel.media.cutLinesHint')}
          isFlush
          value={setup.cutLines}
          onChange={(cutLines) => form.selectSetup({ ...setup, cutLines })}
        />
      )}
    </Card>
  );
}
