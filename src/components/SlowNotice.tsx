import { useEffect, useState, type ReactElement } from 'react';

import { Banner } from './Banner';

const SLOW_THRESHOLD_MS = 2000;

/** Mount it while a request is pending. It renders nothing until the request becomes slow. */
export function SlowNotice(): ReactElement | null {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);

  return isSlow ? (
    <Banner icon="hourglass-outline" message="This is taking longer than usual. Still trying…" />
  ) : null;
}
