import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { Figure } from '../../../domain/statistics';
import { SPACING } from '../../../theme/metrics';
import { TEXT_STYLES } from '../../../theme/typography';
import { useColors } from '../../../theme/useTheme';
import { FigureLine } from './FigureLine';
import { useChartWidth } from './useChartWidth';

const BAR_THICKNESS = 10;
const BAR_MARGIN_TOP = SPACING.xs;
const ROW_GAP = SPACING.md;
const HEIGHT_BELOW_LABEL = BAR_MARGIN_TOP + BAR_THICKNESS + ROW_GAP;
/** Keeps a count that is small, but not zero, visible. */
const MIN_BAR_LENGTH = 4;
/** These cancel the room that the library leaves for its own axis labels. */
const CHART_SHIFT = { shiftX: -66, shiftY: -41 };

/** Each bar lies beneath its label, which leaves the whole width for long names. */
export function HorizontalBarChart({ figures }: { figures: readonly Figure[] }): ReactElement {
  const colors = useColors();
  const width = useChartWidth();
  // The bars are evenly spaced, so every row is as tall as the one with the tallest label.
  const [labelHeight, setLabelHeight] = useState(TEXT_STYLES.small.lineHeight);
  const rowHeight = labelHeight + HEIGHT_BELOW_LABEL;
  const maxValue = Math.max(1, ...figures.map(({ count }) => count ?? 0));
  const minValue = (maxValue * MIN_BAR_LENGTH) / width;

  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.bars, { top: labelHeight + BAR_MARGIN_TOP }]}>
        <BarChart
          {...CHART_SHIFT}
          horizontal
          data={figures.map(({ count }) =>
            count ? { value: Math.max(count, minValue) } : { value: 0, frontColor: 'transparent' },
          )}
          maxValue={maxValue}
          width={width}
          height={rowHeight * figures.length}
          initialSpacing={0}
          spacing={rowHeight - BAR_THICKNESS}
          endSpacing={rowHeight}
          barWidth={BAR_THICKNESS}
          barBorderRadius={BAR_THICKNESS / 2}
          frontColor={colors.accent}
          yAxisLabelWidth={0}
          yAxisExtraHeight={0}
          hideAxesAndRules
          disablePress
          disableScroll
        />
      </View>
      {figures.map((figure) => (
        <View key={figure.label} style={{ height: rowHeight }}>
          <View
            style={styles.label}
            onLayout={({ nativeEvent: { layout } }) =>
              setLabelHeight((height) => Math.max(height, layout.height))
            }
          >
            <FigureLine figure={figure} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: -ROW_GAP + SPACING.xs, overflow: 'hidden' },
  // Absolute, so that the row's height does not limit the height that the label reports.
  label: { position: 'absolute', left: 0, right: 0, bottom: HEIGHT_BELOW_LABEL },
  bars: { position: 'absolute', pointerEvents: 'none' },
});
