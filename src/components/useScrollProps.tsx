import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/useTheme';

export interface RefreshOptions {
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** The margins, keyboard handling and refresh control of a screen's ScrollView. */
export function useScrollProps({
  onRefresh,
  isRefreshing = false,
}: RefreshOptions = {}): ScrollProps {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return {
    contentContainerStyle: {
      paddingTop: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingBottom: insets.bottom + SPACING.lg,
    },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.textSecondary}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

type ListProps = ScrollProps & { maintainVisibleContentPosition: { disabled: true } };

/** By default FlashList keeps a row in place, which pushes a new first row above the viewport. */
export function useListProps(options?: RefreshOptions): ListProps {
  return { ...useScrollProps(options), maintainVisibleContentPosition: { disabled: true } };
}
