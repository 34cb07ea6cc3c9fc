import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, shadows, spacing } from '../theme';

/** A surface with padding, for free-form content. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A surface without padding that draws a divider between its children. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a `RowGroup`, for a list that renders each row as an item of its own. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, styles.clipped, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  item: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: 1, backgroundColor: colors.border },
}));
