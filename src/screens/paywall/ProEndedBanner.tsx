import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { PRO_ENDED_NOTICE } from '../../domain/pro';
import { useProStatus } from '../../redux/pro/hooks';
import { useProGate } from './useProGate';

/** Renders nothing unless the user once had Pro. */
export function ProEndedBanner(): ReactElement | null {
  const { kind } = useProStatus();
  const { openPaywall } = useProGate();

  return kind === 'ended' ? (
    <Banner
      icon="pause-circle"
      title={PRO_ENDED_NOTICE.title}
      message={PRO_ENDED_NOTICE.body}
      action={{ label: 'Renew Pro', onPress: () => openPaywall('upgrade') }}
    />
  ) : null;
}
