import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useLocale';
import { getDocumentName } from '../../i18n/documentName';
import type { DocumentSummary, ReadableSummary, UnreadableSummary } from '../../services/documents/documentSummary';
import { selectSaveFailure, selectUnsavedDocument } from '../../store/editor/saveSlice';
import { useAppSelector } from '../../store/hooks';
import { selectSyncState } from '../../store/sync/selectors';
import { BORDER_WIDTHS, RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/ThemeProvider';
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
  /** What `children` show, for screen readers. */
  description: string;
  children: ReactNode;
}

const PICTURE_HEIGHT = 142;
const PICTURE_INSET = 5;
const UNREADABLE_ICONS = { damaged: 'alert-circle-outline', newerVersion: 'arrow-up-circle-outline' } as const;

/** The menu button is a sibling of the card's button, because screen readers skip a control inside another. */
function CardFrame({ summary, picture, description, onOpen, onShowMenu, children }: CardFrameProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = getDocumentName(t, summary);
  return (
    <View style={styles.card}>
      <Touchable
        role="button"
        aria-label={name}
        accessibilityValue={{ text: description }}
        onPress={() => onOpen(summary.id)}
        onLongPress={() => onShowMenu(summary)}
        style={styles.button}
      >
        <View style={styles.picture}>{picture}</View>
        <Column gap="none" style={styles.details}>
          <AppText variant="row" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {children}
        </Column>
      </Touchable>
      <Touchable
        role="button"
        aria-label={t('library.moreActions', { name })}
        onPress={() => onShowMenu(summary)}
        style={styles.menuButton}
      >
        <Icon name="ellipsis-horizontal" size="small" color="textSecondary" />
      </Touchable>
    </View>
  );
}

function ReadableCard(props: CardProps<ReadableSummary>): ReactElement {
  const { summary, width, now } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatSize, formatElapsedTime } = useFormatters();
  const status = useAppSelector((state) =>
    selectSaveFailure(state) && selectUnsavedDocument(state)?.id === summary.id
      ? 'unsaved'
      : selectSyncState(state, summary),
  );
  const size = formatSize(summary.die, summary.unit);
  const editTime = formatElapsedTime(new Date(summary.updatedAt), now);
  const maxSize = { w: width - 2 * (PICTURE_INSET + SPACING.gap), h: PICTURE_HEIGHT - 2 * SPACING.gap };
  return (
    <CardFrame
      {...props}
      picture={<DocumentThumbnail summary={summary} maxSize={maxSize} />}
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

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexGrow: 1,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { flexGrow: 1, justifyContent: 'flex-start', padding: PICTURE_INSET },
  picture: {
    height: PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card - PICTURE_INSET,
    backgroundColor: colors.surfaceRaised,
  },
  details: { flexGrow: 1, paddingTop: SPACING.small, paddingLeft: PICTURE_INSET, padding: SPACING.tiny },
  name: { marginRight: SPACING.screen },
  footer: {
    minHeight: 24,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    marginTop: 'auto',
    paddingTop: SPACING.tiny,
  },
  menuButton: {
    position: 'absolute',
    top: PICTURE_HEIGHT,
    right: 0,
    alignItems: 'flex-end',
    paddingRight: SPACING.gap,
  },
}));
