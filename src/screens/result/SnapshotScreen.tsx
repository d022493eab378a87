import type { ReactElement, ReactNode } from 'react';

import type { CheckSnapshot } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useStoredCheck } from '../../redux/checks/hooks';

interface SnapshotScreenProps {
  carrierId: string;
  /** Returns null if the snapshot lacks what the screen shows. */
  renderContent: (snapshot: CheckSnapshot) => ReactNode;
}

/** A detail screen of Result. It reads the snapshot that Result stored, and makes no request. */
export function SnapshotScreen({ carrierId, renderContent }: SnapshotScreenProps): ReactElement {
  const snapshot = useStoredCheck(carrierId)?.snapshot;

  return (
    <Screen>
      {(snapshot && renderContent(snapshot)) ?? (
        <EmptyState
          icon="refresh"
          tone="neutral"
          title="These details aren’t available"
          message="Go back and re-check the carrier."
        />
      )}
    </Screen>
  );
}
