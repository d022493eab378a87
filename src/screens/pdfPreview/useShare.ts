import { useState } from 'react';

import type { EventName } from '../../api/types';
import type { PaywallReason } from '../../domain/pro';
import { useAppDispatch } from '../../redux/hooks';
import { trackEvent } from '../../redux/usage/thunks';
import { useProGate } from '../paywall/useProGate';

export type ExportKind = Extract<PaywallReason, 'pdf' | 'auditPack'>;

interface Share {
  status: 'idle' | 'sharing' | 'failed';
  start: () => void;
}

const EXPORT_EVENTS: Record<ExportKind, EventName> = {
  pdf: 'pdf_exported',
  auditPack: 'audit_pack_exported',
};

/** Runs `shareFile` with Pro, which can have ended since the screen opened. */
export function useShare(kind: ExportKind, shareFile: () => Promise<void>): Share {
  const dispatch = useAppDispatch();
  const { runWithPro } = useProGate();
  const [status, setStatus] = useState<Share['status']>('idle');

  async function runShare(): Promise<void> {
    setStatus('sharing');
    try {
      await shareFile();
      dispatch(trackEvent(EXPORT_EVENTS[kind]));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, start: () => runWithPro(kind, () => void runShare()) };
}
