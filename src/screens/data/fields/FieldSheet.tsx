import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/Card';
import { ListRow, ToggleRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { hasDataFile, setFieldMapping, setFieldOptional } from '../../../engine/merge/dataSourceEdits';
import { getFieldHeader, resolveField, SERIAL_FIELD } from '../../../engine/merge/fields';
import { isPriceLikeColumn } from '../../../engine/merge/formatPrices';
import { suggestHeaders } from '../../../engine/merge/suggestHeaders';
import { formatToken } from '../../../engine/merge/tokens';
import { editDataSource } from '../../../store/editor/dataEdits';
import { useAppDispatch } from '../../../store/hooks';
import { ColumnList, isColumnListSearchable } from '../ColumnList';
import type { ColumnEdit } from '../rows/ColumnEditReport';
import { PriceTool } from '../rows/ColumnToolsSheet';

interface FieldProps extends Pick<SheetProps, 'onClose'> {
  dataSource: DataSource;
  field: string;
}

interface FieldSheetProps extends FieldProps, Pick<SheetProps, 'isOpen'> {
  onEnableSerial: () => void;
  onEditColumn: (edit: ColumnEdit) => void;
}

function ColumnSection({ dataSource, field, onClose }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedHeader = getFieldHeader(dataSource, field);
  const canBeDate = resolveField(null, field)?.kind === 'date' && !dataSource.headers.includes(field);

  function mapField(header: string | null): void {
    onClose();
    if (header !== selectedHeader) dispatch(editDataSource((source) => setFieldMapping(source, field, header)));
  }

  return (
    <Section title={t('data.fields.column')}>
      <ColumnList
        dataSource={dataSource}
        selectedHeader={selectedHeader}
        suggestedHeaders={suggestHeaders(field, dataSource.headers)}
        onSelect={mapField}
      >
        {canBeDate && (
          <ListRow
            isFlush
            title={t('data.fields.date')}
            isSelected={selectedHeader === null}
            onPress={() => mapField(null)}
          />
        )}
      </ColumnList>
    </Section>
  );
}

/** Chooses the column of a field, and whether its value may be empty. */
export function FieldSheet({
  isOpen,
  onClose,
  dataSource,
  field,
  onEnableSerial,
  onEditColumn,
}: FieldSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sourceKind = resolveField(dataSource, field)?.kind;
  const isMappable = hasDataFile(dataSource) && sourceKind !== 'serial';
  const fieldHeader = getFieldHeader(dataSource, field);
  const columnIndex = dataSource.headers.findIndex((header) => header === fieldHeader);

  function enableSerial(): void {
    onClose();
    onEnableSerial();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={formatToken(field)}
      isFullHeight={isMappable && isColumnListSearchable(dataSource)}
    >
      {(sourceKind === 'serial' || sourceKind === 'date') && (
        <Notice tone="info" message={t(`data.fields.sources.${sourceKind}`)} />
      )}
      {sourceKind === undefined &&
        (field === SERIAL_FIELD ? (
          <Notice
            tone="error"
            message={t('data.fields.serialOff')}
            action={{ title: t('data.fields.enableSerial'), onPress: enableSerial }}
          />
        ) : (
          <Notice tone="error" message={t(isMappable ? 'data.fields.unknown' : 'data.fields.unknownWithoutFile')} />
        ))}
      {isMappable && (
        <>
          {isPriceLikeColumn(dataSource, columnIndex) && (
            <PriceTool dataSource={dataSource} columnIndex={columnIndex} onApply={onEditColumn} />
          )}
          <ToggleRow
            isFlush
            title={t('data.fields.optional')}
            subtitle={t('data.fields.optionalDetail')}
            value={dataSource.optionalFields.includes(field)}
            onChange={(isOptional) => dispatch(editDataSource((source) => setFieldOptional(source, field, isOptional)))}
          />
          <Divider />
          <ColumnSection dataSource={dataSource} field={field} onClose={onClose} />
        </>
      )}
    </Sheet>
  );
}
