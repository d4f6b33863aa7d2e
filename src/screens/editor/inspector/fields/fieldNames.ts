import type { TFunction } from 'i18next';
import type { DataSource } from '../../../../engine/document/dataSourceSchema';
import { resolveField } from '../../../../engine/merge/fields';

export function getFieldName(t: TFunction, dataSource: DataSource | null, field: string): string {
  return resolveField(dataSource, field)?.kind === 'serial' ? t('inspector.fields.serial') : field;
}
