import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type Role } from 'react-native';

import { Divider } from './divider';
import { createThemedStyles } from './theme';
import { radius } from './tokens';

/** A card of rows with a divider between each two. */
export function RowGroup({
  role,
  children,
}: {
  role?: Role;
  children: ReactNode;
}): ReactElement | null {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  if (rows.length === 0) {
    return null;
  }
  return (
    <View role={role} style={[styles.surface, styles.first, styles.last]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface RowGroupItemProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list, drawn as its part of a `RowGroup`. */
export function RowGroupItem({ index, rowCount, children }: RowGroupItemProps): ReactElement {
  const styles = useStyles();
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;

  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
