import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';

/** Larger labels would overlap. The table beneath the chart has the figures at full size. */
const MAX_LABEL_FONT_SCALE = 1.3;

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
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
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
