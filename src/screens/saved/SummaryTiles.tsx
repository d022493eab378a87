import { countBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { getSavedGroup, type SavedGroup } from '../../domain/savedList';
import { formatNumber } from '../../domain/text';
import type { SavedRow } from '../../redux/saved/selectors';
import { PRESSED_OPACITY, RADIUS, SPACING } from '../../theme/metrics';
import { TONE_STYLES } from '../../theme/tones';
import { useColors } from '../../theme/useTheme';

const TILES = [
  { group: 'danger', singular: 'Problem', plural: 'Problems' },
  { group: 'warning', singular: 'To watch', plural: 'To watch' },
  { group: 'success', singular: 'Current', plural: 'Current' },
] as const;

interface SummaryTilesProps {
  rows: SavedRow[];
  selectedGroup: SavedGroup | null;
  onSelect: (group: SavedGroup | null) => void;
}

/** Counts the carriers in each group. A tile also narrows the list to its group. */
export function SummaryTiles({ rows, selectedGroup, onSelect }: SummaryTilesProps): ReactElement {
  const colors = useColors();
  const counts: Partial<Record<SavedGroup, number>> = countBy(rows, getSavedGroup);

  return (
    <View style={styles.tiles}>
      {TILES.map(({ group, singular, plural }) => {
        const count = counts[group] ?? 0;
        const label = count === 1 ? singular : plural;
        const isSelected = group === selectedGroup;
        const { color, tint } = TONE_STYLES[count === 0 ? 'neutral' : group];
        return (
          <Pressable
            key={group}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${formatNumber(count)} ${label}`}
            accessibilityHint="Shows only these carriers"
            onPress={() => onSelect(isSelected ? null : group)}
            style={({ pressed }) => [
              styles.tile,
              { backgroundColor: colors[tint], borderColor: colors[isSelected ? color : tint] },
              pressed && styles.pressed,
            ]}
          >
            <AppText variant="title" color={color}>
              {formatNumber(count)}
            </AppText>
            <View style={styles.label}>
              <Icon name={TONE_STYLES[group].icon} size={14} color={color} />
              <AppText variant="captionStrong" color={color}>
                {label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  pressed: { opacity: PRESSED_OPACITY },
});
