import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useTheme';

const LABEL = 'Re-check';

interface RecheckButtonProps {
  isRefreshing: boolean;
  onPress: () => void;
}

export function RecheckButton({ isRefreshing, onPress }: RecheckButtonProps): ReactElement {
  // The native header has a fixed height, which clips a large label.
  const hasLargeText = useHasLargeText();

  return (
    <Button
      variant="plain"
      icon="refresh"
      label={hasLargeText ? '' : LABEL}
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
