import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface LargeTitleProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s beside the title. */
  actions?: ReactNode;
}

/** The heading of a tab screen. It is the first child of the scrolling content. */
export function LargeTitle({ title, subtitle, actions }: LargeTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="display" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.actions}>{actions}</View>
      </View>
      {subtitle !== undefined && (
        <AppText variant="small" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
