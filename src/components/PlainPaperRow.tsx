import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../hooks/useLocale';
import { changeExportSettings, selectExportSettings } from '../store/exportSettingsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { ToggleRow } from './ListRow';

/** Switches the open document, which has a roll stock, to sheets of the region's paper. */
export function PlainPaperRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { paper } = useLocale();
  const { plainPaper } = useAppSelector(selectExportSettings);
  return (
    <ToggleRow
      title={t('output.plainPaper.title')}
      subtitle={t('output.plainPaper.subtitle')}
      value={plainPaper !== null}
      onChange={(isOn) => dispatch(changeExportSettings({ plainPaper: isOn ? paper : null }))}
    />
  );
}
