import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { LARGE_FONT_SCALE } from '../../../theme/typography';

interface AxisLabelsProps {
  labels: readonly string[];
  style: ViewStyle;
  /** Without it, the first and last labels align with the ends of the axis. */
  labelWidth?: number;
}

/** The horizontal axis. The chart's own labels are only as wide as one data point. */
export function AxisLabels({ labels, style, labelWidth }: AxisLabelsProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {labels.map((label) => (
        <AppText
          key={label}
          variant="caption"
          color="textSecondary"
          isCentered
          // Larger labels would overlap. The table beneath has the figures at full size.
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          style={{ width: labelWidth }}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
