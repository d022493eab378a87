import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';

/** A padded surface for free-form content. Rows belong in a `GroupedList`. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();

  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
