import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { LibraryLoadError } from '../../components/LibraryLoadError';
import { Screen, useBottomClearance } from '../../components/Screen';
import { NO_SCROLL_ANCHORING } from '../../components/scrollAnchoring';
import { Column } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useLocale';
import { useThumbnailUpdates } from '../../hooks/useThumbnailUpdates';
import { getDocumentName } from '../../i18n/documentName';
import type { DocumentSummary, ReadableSummary } from '../../services/documents/documentSummary';
import { useAppSelector } from '../../store/hooks';
import { selectHasLoadFailed, selectSummaries } from '../../store/library/librarySlice';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';
import { ScanHeader, ScanPage } from './ScanPage';

const THUMBNAIL_SIZE = { w: 76, h: 52 };

function hasCode(summary: DocumentSummary): summary is ReadableSummary {
  return summary.status === 'ok' && summary.hasBarcode;
}

function LabelRow({ summary, onPress }: { summary: ReadableSummary; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const size = useFormatters().formatSize(summary.die, summary.unit);
  const name = getDocumentName(t, summary);
  return (
    <Touchable role="button" aria-label={name} accessibilityHint={size} onPress={onPress} style={styles.column}>
      <Card style={styles.card}>
        <View style={styles.thumbnail}>
          <DocumentThumbnail summary={summary} maxSize={THUMBNAIL_SIZE} />
        </View>
        <Column grow gap="tiny">
          <AppText variant="row" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="monoSmall" color="textSecondary">
            {size}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size="small" color="textSecondary" />
      </Card>
    </Touchable>
  );
}

function Introduction(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="tiny" style={[styles.column, styles.introduction]}>
      <AppText role="heading" variant="heading">
        {t('scan.choose.title')}
      </AppText>
      <AppText color="textSecondary">{t('scan.choose.message')}</AppText>
    </Column>
  );
}

function NoLabelsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState picture="barcode-outline" title={t('scan.noLabels.title')} message={t('scan.noLabels.message')}>
      <Button
        title={t('scan.noLabels.action')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Library' }))}
      />
    </EmptyState>
  );
}

/** Lists the labels that have a barcode or a QR code. */
export function LabelChooser({ onSelect }: { onSelect: (documentId: string) => void }): ReactElement {
  const summaries = useAppSelector(selectSummaries);
  const hasLoadFailed = useAppSelector(selectHasLoadFailed);
  const paddingBottom = useBottomClearance();
  const labels = useMemo(() => summaries?.filter(hasCode) ?? [], [summaries]);
  const thumbnailProps = useThumbnailUpdates(labels);

  function renderEmptyState(): ReactElement {
    if (hasLoadFailed) return <LibraryLoadError />;
    return summaries ? <NoLabelsState /> : <LoadingState />;
  }

  if (labels.length === 0) return <ScanPage>{renderEmptyState()}</ScanPage>;
  return (
    <Screen>
      <ScanHeader />
      <FlashList
        {...thumbnailProps}
        data={labels}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={Introduction}
        renderItem={({ item }) => <LabelRow summary={item} onPress={() => onSelect(item.id)} />}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom }}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.gap,
  },
  introduction: { paddingTop: SPACING.tiny, paddingBottom: SPACING.screen },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    padding: SPACING.small,
    paddingRight: SPACING.medium,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE.w + 2 * SPACING.small,
    height: THUMBNAIL_SIZE.h + 2 * SPACING.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    backgroundColor: colors.surfaceRaised,
  },
}));
