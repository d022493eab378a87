import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Chip } from '../domain/tone';
import { RADIUS, SPACING } from '../theme/metrics';
import { TONE_STYLES } from '../theme/tones';
import { useColors } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function ToneChip({ tone, label }: Chip): ReactElement {
  const colors = useColors();
  const { color, tint, icon } = TONE_STYLES[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

interface ToneChipListProps {
  chips: readonly Chip[];
  omittedCount?: number;
}

export function ToneChipList({ chips, omittedCount = 0 }: ToneChipListProps): ReactElement {
  return (
    <View style={styles.list}>
      {chips.map(({ tone, label }) => (
        <ToneChip key={label} tone={tone} label={label} />
      ))}
      {omittedCount > 0 && (
        <AppText variant="captionStrong" color="textSecondary" style={styles.omittedCount}>
          +{omittedCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
  omittedCount: { paddingHorizontal: SPACING.xxs },
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
});
