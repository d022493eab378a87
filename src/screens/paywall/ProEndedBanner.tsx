import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useProStatus } from '../../redux/pro/hooks';
import { useProGate } from './useProGate';

/** Renders nothing unless the user once had Pro. */
export function ProEndedBanner(): ReactElement | null {
  const { kind } = useProStatus();
  const { openPaywall } = useProGate();

  return kind === 'ended' ? (
    <Banner
      icon="pause-circle"
      title="Pro has ended"
      message="Your saved carriers stay, but daily re-checks, alerts and export have stopped."
      action={{ label: 'Renew Pro', onPress: () => openPaywall('upgrade') }}
    />
  ) : null;
}
