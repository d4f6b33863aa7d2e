import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Column } from '../../components/Stack';
import type { DataSource } from '../../engine/document/dataSourceSchema';
import { getExcerpt } from '../../i18n/elementNames';
import { doesTextMatchQuery } from '../../i18n/search';
import { summarizeCells } from './cellText';

interface ColumnListProps {
  dataSource: DataSource;
  onSelect: (header: string) => void;
  /** Makes the rows the options of a group. Null selects none of them. */
  selectedHeader?: string | null;
  /** Listed first, and marked. */
  suggestedHeaders?: readonly string[];
  /** Rows above the columns. */
  children?: ReactNode;
}

const MIN_SEARCHABLE_COLUMN_COUNT = 11;
/** A sheet mounts every row, so the other columns are reached through the search field. */
const MAX_LISTED_COLUMN_COUNT = 60;
const SAMPLE_ROW_COUNT = 20;

/** A sheet with a searchable list takes the full height, so that it does not resize while the user types. */
export function isColumnListSearchable({ headers }: DataSource): boolean {
  return headers.length >= MIN_SEARCHABLE_COLUMN_COUNT;
}

function getColumnSample({ headers, rows }: DataSource, header: string): string {
  const columnIndex = headers.indexOf(header);
  return getExcerpt(summarizeCells(rows.slice(0, SAMPLE_ROW_COUNT).map((row) => row[columnIndex])));
}

/** The columns of the file, each with its first values. */
export function ColumnList({
  dataSource,
  onSelect,
  selectedHeader,
  suggestedHeaders = [],
  children,
}: ColumnListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // A long list could otherwise leave the selected column out.
  const pinnedHeaders = selectedHeader && isColumnListSearchable(dataSource) ? [selectedHeader] : [];
  const headers = [...new Set([...pinnedHeaders, ...suggestedHeaders, ...dataSource.headers])].filter(
    (header) => query === '' || doesTextMatchQuery(header, query),
  );
  const unlistedCount = headers.length - MAX_LISTED_COLUMN_COUNT;

  return (
    <>
      {isColumnListSearchable(dataSource) && (
        <SearchField placeholder={t('data.columns.search')} value={query} onChange={setQuery} />
      )}
      <Column gap="none" role={selectedHeader === undefined ? undefined : 'radiogroup'}>
        {query === '' && children}
        {headers.slice(0, MAX_LISTED_COLUMN_COUNT).map((header) => (
          <ListRow
            key={header}
            isFlush
            title={header}
            subtitle={getColumnSample(dataSource, header)}
            value={
              suggestedHeaders.includes(header) && header !== selectedHeader ? t('data.columns.suggested') : undefined
            }
            isSelected={selectedHeader === undefined ? undefined : header === selectedHeader}
            onPress={() => onSelect(header)}
          />
        ))}
      </Column>
      {(unlistedCount > 0 || (query !== '' && headers.length === 0)) && (
        <AppText variant="caption" color="textSecondary" align="center">
          {unlistedCount > 0 ? t('data.columns.unlisted', { count: unlistedCount }) : t('data.columns.noMatch')}
        </AppText>
      )}
    </>
  );
}
