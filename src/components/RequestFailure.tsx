import { useState, type ReactElement, type ReactNode } from 'react';

import type { RetryableFailureKind } from '../api/failure';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export const FAILURE_CONTENT = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'You’re offline',
    message: 'Check your signal or Wi-Fi, then try again.',
  },
  timeout: {
    icon: 'time-outline',
    title: 'That took too long',
    message: 'Your signal may be weak. Move and try again.',
  },
  server: {
    icon: 'warning-outline',
    title: 'Couldn’t reach Kerbcheck',
    message: 'The fault may be ours. Try again shortly.',
  },
} satisfies Record<RetryableFailureKind, { icon: IconName; title: string; message: string }>;

interface RequestFailureProps {
  kind: RetryableFailureKind;
  onRetry: () => void;
  /** Keep this component mounted during a retry, since it remembers that one was made. */
  isRetrying: boolean;
  /** Another way to get the job done, shown when offline or once a retry has failed too. */
  alternative?: ReactNode;
}

export function RequestFailure({
  kind,
  onRetry,
  isRetrying,
  alternative,
}: RequestFailureProps): ReactElement {
  const [hasRetried, setHasRetried] = useState(false);
  useAnnouncement(isRetrying ? null : FAILURE_CONTENT[kind].title);

  function handleRetry(): void {
    setHasRetried(true);
    onRetry();
  }

  return (
    <EmptyState tone="neutral" {...FAILURE_CONTENT[kind]}>
      <Button label="Retry" icon="refresh" isLoading={isRetrying} onPress={handleRetry} />
      {(kind === 'offline' || (hasRetried && !isRetrying)) && alternative}
    </EmptyState>
  );
}
