import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { Column } from '../../../components/Column';
import type { KnownFigure } from '../../../domain/statistics';
import type { Colors } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';
import { useColors } from '../../../theme/useTheme';
import { FigureLine } from './FigureLine';

const RADIUS = 60;
const INNER_RADIUS = 36;
const SWATCH_SIZE = 12;
/** The legend moves beneath the chart when it would be narrower, at a font scale of 1. */
const MIN_LEGEND_WIDTH = 180;

/** One for each business type. Blues and greys only, since the other hues mean a signal. */
function listSliceColors({ accent, text, controlBorder, neutral }: Colors): string[] {
  return [accent, `${accent}80`, text, `${accent}38`, neutral, controlBorder, `${neutral}4D`];
}

export function ShareChart({ figures }: { figures: readonly KnownFigure[] }): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const sliceColors = listSliceColors(colors);

  return (
    <View style={styles.container}>
      <View aria-hidden>
        <PieChart
          data={figures.map(({ count }, index) => ({ value: count, color: sliceColors[index] }))}
          donut
          radius={RADIUS}
          innerRadius={INNER_RADIUS}
          innerCircleColor={colors.surface}
          strokeColor={colors.surface}
          strokeWidth={1}
        />
      </View>
      <Column gap="xs" style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
        {figures.map((figure, index) => (
          <View key={figure.label} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: sliceColors[index] }]} />
            <View style={styles.legendText}>
              <FigureLine figure={figure} />
            </View>
          </View>
        ))}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  legend: { flexGrow: 1, flexShrink: 1 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendText: { flex: 1 },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2 },
});
