import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { OptionRow, type OptionRowProps } from '../../../components/OptionRow';
import { DELIMITERS, listEncodings } from '../../../engine/merge/importResult';
import { getExcerpt } from '../../../i18n/elementNames';
import type { ImportedFile } from '../../../store/editor/dataImport';
import { SPACING } from '../../../theme/metrics';
import { summarizeCells } from '../cellText';
import type { DataImport } from './useDataImport';

function SettingRow<Value>(props: OptionRowProps<Value>): ReactElement {
  return (
    <>
      <Divider />
      <OptionRow {...props} onChange={(value) => value !== props.value && props.onChange(value)} />
    </>
  );
}

interface FormatSettingsProps {
  /** Undefined once the file's bytes are gone. */
  file: ImportedFile | undefined;
  dataImport: DataImport;
}

/** The header row, delimiter and encoding. A change imports the file again. */
export function FormatSettings({ file, dataImport: { pickFile, reimportFile } }: FormatSettingsProps): ReactElement {
  const { t } = useTranslation();
  if (!file) {
    return (
      <Notice
        tone="info"
        message={t('data.format.fileNeeded')}
        action={{ title: t('data.format.chooseFile'), onPress: pickFile }}
        style={styles.notice}
      />
    );
  }

  const { settings, headerCandidates } = file.data;
  const headerOptions = headerCandidates.map(({ rowNumber, cells }) => ({
    value: rowNumber,
    title: t('data.rows.name', { number: rowNumber }),
    subtitle: getExcerpt(summarizeCells(cells)),
  }));
  return (
    <>
      <SettingRow
        title={t('data.format.headerRow')}
        options={[
          { value: null, title: t('data.format.noHeader'), subtitle: t('data.format.noHeaderDetail') },
          ...headerOptions,
        ]}
        value={settings.headerRowNumber}
        onChange={(headerRowNumber) => reimportFile(file, { headerRowNumber })}
      />
      {settings.format === 'csv' ? (
        <>
          <SettingRow
            title={t('data.format.delimiter')}
            options={DELIMITERS.map((value) => ({ value, title: t(`data.format.delimiters.${value}`) }))}
            value={settings.delimiter}
            onChange={(delimiter) => reimportFile(file, { delimiter })}
          />
          <SettingRow
            title={t('data.format.encoding')}
            options={listEncodings(file.bytes).map((value) => ({ value, title: t(`data.format.encodings.${value}`) }))}
            value={settings.encoding}
            onChange={(encoding) => reimportFile(file, { encoding })}
          />
        </>
      ) : (
        <>
          <Divider />
          <ListRow title={t('data.format.sheet')} subtitle={t('data.format.sheetDetail')} value={settings.sheetName} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { margin: SPACING.gap, marginTop: 0 } });
