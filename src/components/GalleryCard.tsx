import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '../engine/geometry/box';
import { BORDER_WIDTHS, RADII, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';
import { AppText, FontScaleLimit } from './AppText';
import { Icon } from './Icon';
import { ProLock, useLockHint } from './ProLock';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface GalleryCardProps {
  name: string;
  picture: ReactElement;
  pictureHeight: number;
  /** What `children` show, for screen readers. */
  description: string;
  onPress: () => void;
  /** Adds a menu button, whose action a long press runs too. */
  menu?: { label: string; onPress: () => void };
  isLocked?: boolean;
  children: ReactNode;
}

const PICTURE_INSET = 5;
/** A name of one Latin word shrinks to fit, because wrapping would split it at any letter. */
const SINGLE_WORD_PATTERN = /^[a-zß-ÿ]+$/i;

/** Returns the room for a thumbnail in a card's picture. */
export function getThumbnailSize(cardWidth: number, pictureHeight: number): Size {
  return { w: cardWidth - 2 * (PICTURE_INSET + SPACING.gap), h: pictureHeight - 2 * SPACING.gap };
}

/** The menu button is a sibling of the card's button, because screen readers skip a control inside another. */
export function GalleryCard(props: GalleryCardProps): ReactElement {
  const { name, picture, pictureHeight, description, menu, isLocked, children } = props;
  const styles = useStyles();
  const isSingleWord = SINGLE_WORD_PATTERN.test(name);
  return (
    <View style={styles.card}>
      <Touchable
        role="button"
        aria-label={name}
        accessibilityValue={{ text: description }}
        accessibilityHint={useLockHint(isLocked)}
        onPress={props.onPress}
        onLongPress={menu?.onPress}
        style={styles.button}
      >
        <View style={[styles.picture, { height: pictureHeight }]}>
          {picture}
          {isLocked && <ProLock style={styles.lock} />}
        </View>
        <Column gap="none" style={styles.details}>
          <FontScaleLimit area="card">
            <AppText
              variant="row"
              numberOfLines={isSingleWord ? 1 : 2}
              adjustsFontSizeToFit={isSingleWord}
              style={menu && styles.nameBesideMenu}
            >
              {name}
            </AppText>
            {children}
          </FontScaleLimit>
        </Column>
      </Touchable>
      {menu && (
        <Touchable
          role="button"
          aria-label={menu.label}
          onPress={menu.onPress}
          style={[styles.menuButton, { top: pictureHeight }]}
        >
          <Icon name="ellipsis-horizontal" size="small" color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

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
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card - PICTURE_INSET,
    backgroundColor: colors.surfaceRaised,
  },
  lock: { position: 'absolute', top: PICTURE_INSET, right: PICTURE_INSET },
  details: { flexGrow: 1, paddingTop: SPACING.small, paddingLeft: PICTURE_INSET, padding: SPACING.tiny },
  nameBesideMenu: { marginRight: SPACING.screen },
  menuButton: { position: 'absolute', right: 0, alignItems: 'flex-end', paddingRight: SPACING.gap },
}));
