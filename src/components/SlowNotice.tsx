import type { ReactElement } from 'react';

import { Banner } from './Banner';
import { useIsSlow } from './useIsSlow';

/** Mount it while a request is pending. It renders nothing until the request becomes slow. */
export function SlowNotice(): ReactElement | null {
  return useIsSlow() ? (
    <Banner icon="hourglass-outline" message="This is taking longer than usual. Still trying…" />
  ) : null;
}
