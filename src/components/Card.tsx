import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { BORDER_WIDTHS, RADII, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';
import { Surface } from './Surface';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <Surface {...viewProps} style={[styles.card, style]} />;
}

/** A card of `ListRow`s with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: SPACING.gap,
    padding: SPACING.medium,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
  },
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { height: BORDER_WIDTHS.regular, backgroundColor: colors.border },
}));
