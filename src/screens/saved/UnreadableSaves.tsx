import { useState, type ReactElement } from 'react';

import { showToast } from '../../components/AppToast';
import { Banner } from '../../components/Banner';
import { getNumberFromId } from '../../domain/reports/auditPack';
import { formatCount, formatList } from '../../domain/text';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { recoverUnreadableSaves, selectUnreadableSavedIds } from '../../redux/saved/recovery';
import { useProGate } from '../paywall/useProGate';

const MAX_LISTED_NUMBER_COUNT = 5;

const FAILURE_MESSAGES = {
  failed: 'Couldn’t reach Kerbcheck. Try again when you’re connected.',
  not_found: 'Not found on the registers. Ask to see the certificate.',
};

/** Names the saves that a list leaves out, so that the rest never pass for all of them. */
export function UnreadableSaves(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { openPaywall } = useProGate();
  const carrierIds = useAppSelector(selectUnreadableSavedIds);
  const [isRecovering, setIsRecovering] = useState(false);

  async function recoverSaves(): Promise<void> {
    setIsRecovering(true);
    const outcome = await dispatch(recoverUnreadableSaves());
    setIsRecovering(false);
    if (outcome === 'pro_required') openPaywall('save', () => void recoverSaves());
    if (outcome === 'failed' || outcome === 'not_found') {
      showToast({ type: 'error', message: FAILURE_MESSAGES[outcome] });
    }
  }

  if (carrierIds.length === 0) return null;
  const numbers = carrierIds.slice(0, MAX_LISTED_NUMBER_COUNT).map(getNumberFromId);
  if (carrierIds.length > numbers.length) numbers.push('others');
  return (
    <Banner
      tone="warning"
      title={`${formatCount(carrierIds.length, 'saved carrier')} couldn’t be read`}
      message={`This phone’s copy of ${formatList(numbers)} is damaged. You can restore everything but your notes.`}
      action={{ label: 'Restore', onPress: () => void recoverSaves(), isLoading: isRecovering }}
    />
  );
}
