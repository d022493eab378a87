import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { Column } from './Column';
import { GroupedList } from './GroupedList';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** A pulsing block in place of content that is loading. Reanimated stops it for reduced motion. */
export function Skeleton({ width = '100%', height = 16 }: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[styles.block, { width, height, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

interface SkeletonListProps {
  /** Tells screen readers what is loading. */
  label: string;
  rowCount?: number;
}

export function SkeletonList({ label, rowCount = 3 }: SkeletonListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      <GroupedList>
        {Array.from({ length: rowCount }, (_, index) => (
          <Column key={index} gap="sm" style={styles.row}>
            <Skeleton width="65%" />
            <Skeleton width="45%" height={14} />
            <Skeleton width={84} height={20} />
          </Column>
        ))}
      </GroupedList>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.chip },
  row: { padding: SPACING.lg },
});
