import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { GalleryCard, getThumbnailSize } from '../../components/GalleryCard';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { useFormatters } from '../../hooks/useLocale';
import { getDocumentName } from '../../i18n/documentName';
import type { DocumentSummary, ReadableSummary, UnreadableSummary } from '../../services/documents/documentSummary';
import { selectSaveFailure, selectUnsavedDocument } from '../../store/editor/saveSlice';
import { useAppSelector } from '../../store/hooks';
import { selectSyncState } from '../../store/sync/selectors';
import { SPACING } from '../../theme/metrics';
import { describeStatus, StatusBadge } from './StatusBadge';

interface CardProps<Summary extends DocumentSummary = DocumentSummary> {
  summary: Summary;
  width: number;
  now: Date;
  onOpen: (documentId: string) => void;
  onShowMenu: (summary: DocumentSummary) => void;
}

interface CardFrameProps extends CardProps {
  picture: ReactElement;
  description: string;
  children: ReactNode;
}

const PICTURE_HEIGHT = 142;
const UNREADABLE_ICONS = { damaged: 'alert-circle-outline', newerVersion: 'arrow-up-circle-outline' } as const;

function CardFrame({ summary, picture, description, onOpen, onShowMenu, children }: CardFrameProps): ReactElement {
  const { t } = useTranslation();
  const name = getDocumentName(t, summary);
  return (
    <GalleryCard
      name={name}
      picture={picture}
      pictureHeight={PICTURE_HEIGHT}
      description={description}
      onPress={() => onOpen(summary.id)}
      menu={{ label: t('library.moreActions', { name }), onPress: () => onShowMenu(summary) }}
    >
      {children}
    </GalleryCard>
  );
}

function ReadableCard(props: CardProps<ReadableSummary>): ReactElement {
  const { summary, width, now } = props;
  const { t } = useTranslation();
  const { formatSize, formatElapsedTime } = useFormatters();
  const status = useAppSelector((state) =>
    selectSaveFailure(state) && selectUnsavedDocument(state)?.id === summary.id
      ? 'unsaved'
      : selectSyncState(state, summary),
  );
  const size = formatSize(summary.die, summary.unit);
  const editTime = formatElapsedTime(new Date(summary.updatedAt), now);
  return (
    <CardFrame
      {...props}
      picture={<DocumentThumbnail summary={summary} maxSize={getThumbnailSize(width, PICTURE_HEIGHT)} />}
      description={[size, editTime, describeStatus(t, status)].join(', ')}
    >
      <AppText variant="monoSmall" color="textSecondary">
        {size}
      </AppText>
      <Row gap="tiny" style={styles.footer}>
        <AppText variant="footnote" color="textSecondary">
          {editTime}
        </AppText>
        <StatusBadge status={status} />
      </Row>
    </CardFrame>
  );
}

function UnreadableCard(props: CardProps<UnreadableSummary>): ReactElement {
  const { t } = useTranslation();
  const { status } = props.summary;
  const description = t(`library.unreadable.${status}`);
  return (
    <CardFrame
      {...props}
      picture={<Icon name={UNREADABLE_ICONS[status]} size="huge" color="textSecondary" />}
      description={description}
    >
      <AppText variant="caption" color={status === 'damaged' ? 'error' : 'warning'}>
        {description}
      </AppText>
    </CardFrame>
  );
}

export const DocumentCard = memo(function DocumentCard({ summary, ...props }: CardProps): ReactElement {
  return summary.status === 'ok' ? (
    <ReadableCard summary={summary} {...props} />
  ) : (
    <UnreadableCard summary={summary} {...props} />
  );
});

const styles = StyleSheet.create({
  footer: {
    minHeight: 24,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    marginTop: 'auto',
    paddingTop: SPACING.tiny,
  },
});
