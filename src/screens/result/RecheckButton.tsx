import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { SPACING } from '../../theme/metrics';

const LABEL = 'Re-check';

/** The native header has a fixed height, which clips a larger label. */
const MAX_LABELLED_FONT_SCALE = 1.5;

interface RecheckButtonProps {
  isRefreshing: boolean;
  onPress: () => void;
}

export function RecheckButton({ isRefreshing, onPress }: RecheckButtonProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Button
      variant="plain"
      icon="refresh"
      label={fontScale > MAX_LABELLED_FONT_SCALE ? '' : LABEL}
      accessibilityLabel={LABEL}
      isLoading={isRefreshing}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.md },
});
