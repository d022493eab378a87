import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FREE_SAVED_LIMIT } from '../../domain/limits';

/** `onRetry` is given when the store did not answer. Without it, the store sells no plan. */
export function StoreUnavailable({ onRetry }: { onRetry?: () => void }): ReactElement {
  return onRetry ? (
    <EmptyState
      tone="neutral"
      icon="cloud-offline-outline"
      title="Couldn’t reach the store"
      message="Check your connection and that you’re signed in to the store, then try again."
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  ) : (
    <EmptyState
      tone="neutral"
      icon="storefront-outline"
      title="Pro isn’t on sale right now"
      message={`The store has no plans to offer. Searching, handover records and ${FREE_SAVED_LIMIT} saved carriers stay free.`}
    />
  );
}
