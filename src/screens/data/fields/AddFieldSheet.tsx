import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { Column, Row } from '../../../components/Stack';
import type { DataSource } from '../../../engine/document/dataSourceSchema';
import { hasDataFile } from '../../../engine/merge/dataSourceEdits';
import { formatDateField, SERIAL_FIELD } from '../../../engine/merge/fields';
import { formatToken } from '../../../engine/merge/tokens';
import { useCurrentRecord } from '../../../hooks/useRecords';
import type { RenderedLabel } from '../../../hooks/useRenderedLabel';
import { useAppDispatch } from '../../../store/hooks';
import type { AppThunk } from '../../../store/store';
import { ColumnList, isColumnListSearchable } from '../ColumnList';
import { PlacementList } from './PlacementList';

interface AddFieldSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  dataSource: DataSource;
  label: RenderedLabel;
  /** Null until the user has chosen one. */
  field: string | null;
  onFieldChange: (field: string | null) => void;
}

function FieldList({
  dataSource,
  onFieldChange,
}: Pick<AddFieldSheetProps, 'dataSource' | 'onFieldChange'>): ReactElement {
  const { t } = useTranslation();
  const { record } = useCurrentRecord();
  const dateField = formatDateField(dataSource, 0);
  return (
    <>
      {hasDataFile(dataSource) && (
        <>
          <ColumnList dataSource={dataSource} onSelect={onFieldChange} />
          <Divider />
        </>
      )}
      <Column gap="none">
        {dataSource.serial && (
          <ListRow
            isFlush
            title={t('data.fields.serial')}
            subtitle={record.getValue(SERIAL_FIELD)}
            onPress={() => onFieldChange(SERIAL_FIELD)}
          />
        )}
        <ListRow
          isFlush
          title={t('data.fields.date')}
          subtitle={record.getValue(dateField)}
          onPress={() => onFieldChange(dateField)}
        />
      </Column>
    </>
  );
}

/** Asks for a field, and then for its position on the label. */
export function AddFieldSheet({
  isOpen,
  onClose,
  dataSource,
  label,
  field,
  onFieldChange,
}: AddFieldSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function applyEdit(edit: AppThunk): void {
    onClose();
    dispatch(edit);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('data.addField.title')}
      isFullHeight={isColumnListSearchable(dataSource)}
    >
      {field === null ? (
        <FieldList dataSource={dataSource} onFieldChange={onFieldChange} />
      ) : (
        <>
          <Row>
            <Column grow>
              <AppText aria-live="polite">{t('data.addField.question', { token: formatToken(field) })}</AppText>
            </Column>
            <Button variant="link" title={t('data.addField.otherField')} onPress={() => onFieldChange(null)} />
          </Row>
          <PlacementList field={field} label={label} onSelect={applyEdit} />
        </>
      )}
    </Sheet>
  );
}
