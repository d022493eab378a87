import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A short note or a plain button at the end of the line. */
  trailing?: ReactNode;
}

export function SectionHeader({ title, trailing }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      {typeof trailing === 'string' ? (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  note: { flexShrink: 1 },
});
