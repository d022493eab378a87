import { useState } from 'react';

import type { RefreshOptions } from './useScrollProps';

/** Shows the pull indicator only for a fetch that a pull started, since it shifts the content. */
export function usePullToRefresh(refetch: () => void, isFetching: boolean): RefreshOptions {
  const [isPulled, setIsPulled] = useState(false);
  const [wasFetching, setWasFetching] = useState(isFetching);
  if (wasFetching !== isFetching) {
    setWasFetching(isFetching);
    if (!isFetching) setIsPulled(false);
  }

  return {
    isRefreshing: isPulled && isFetching,
    onRefresh() {
      setIsPulled(true);
      refetch();
    },
  };
}
