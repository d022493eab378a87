import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getRetryableKind, type ApiFailure } from '../api/failure';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';
import { FailureBanner } from './FailureBanner';

interface NextPageStatusProps {
  failure: ApiFailure | null;
  isFetching: boolean;
  onRetry: () => void;
}

/** The footer of a paged list. */
export function NextPageStatus({
  failure,
  isFetching,
  onRetry,
}: NextPageStatusProps): ReactElement {
  const colors = useColors();

  return (
    <View style={styles.footer}>
      {failure ? (
        <FailureBanner
          kind={getRetryableKind(failure)}
          message="This list may be incomplete."
          onRetry={onRetry}
          isRetrying={isFetching}
        />
      ) : (
        isFetching && <ActivityIndicator aria-label="Loading more" color={colors.textSecondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
