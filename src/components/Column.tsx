import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/metrics';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Column({ gap = 'md', style, ...viewProps }: ColumnProps): ReactElement {
  return <View style={[{ gap: SPACING[gap] }, style]} {...viewProps} />;
}
