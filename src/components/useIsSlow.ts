import { useEffect, useState } from 'react';

const SLOW_THRESHOLD_MS = 2000;

/** For a component that is mounted while a request is pending. */
export function useIsSlow(): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);

  return isSlow;
}
