import { useWindowDimensions } from 'react-native';

import { SPACING } from '../../../theme/metrics';

/** The screen margin, and a card's padding and border. */
const SIDE_INSET = 2 * SPACING.lg + 1;

/** The width inside a `ChartCard`. A chart needs it in points before its first render. */
export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * SIDE_INSET;
}
