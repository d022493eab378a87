import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { showToast } from '../../components/AppToast';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { describeImportLosses, type ImportPlan } from '../../domain/importReview';
import { PRO_SAVED_LIMIT } from '../../domain/limits';
import { formatCount, formatNumber } from '../../domain/text';
import { useAppDispatch } from '../../redux/hooks';
import { saveCarriers, type SaveOutcome } from '../../redux/saved/thunks';
import { trackEvent } from '../../redux/usage/thunks';
import { useServices } from '../../services/ServicesContext';
import { useProGate } from '../paywall/useProGate';

type SaveStatus = 'reviewing' | 'confirming' | 'saving' | SaveOutcome;

const FAILURE_MESSAGES: Partial<Record<SaveStatus, string>> = {
  limit_reached: `Saved holds up to ${formatNumber(PRO_SAVED_LIMIT)} carriers. Untick some, or delete some from Saved.`,
  storage_failed: 'Nothing was saved. Your choices are still here.',
};

interface SaveBarProps extends PropsWithChildren {
  plan: ImportPlan;
  onSaved: () => void;
}

export function SaveBar({ plan, onSaved, children }: SaveBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { openPaywall } = useProGate();
  const [status, setStatus] = useState<SaveStatus>('reviewing');
  const { entries, newCarrierCount } = plan;
  const hasNewCarriers = newCarrierCount > 0 || entries.length === 0;
  const carriersText = formatCount(newCarrierCount, 'carrier');
  const label = hasNewCarriers ? `Save ${carriersText}` : 'Finish import';
  const losses = describeImportLosses(plan);
  const failureMessage = FAILURE_MESSAGES[status];

  async function savePlan(): Promise<void> {
    setStatus('saving');
    const outcome = await dispatch(saveCarriers(entries));
    setStatus(outcome);
    if (outcome === 'pro_required') openPaywall('import', () => void savePlan());
    if (outcome !== 'saved') return;
    dispatch(trackEvent('list_imported'));
    haptics.playSuccess();
    showToast({
      type: 'success',
      message: hasNewCarriers ? `Added ${carriersText} to Saved` : 'No new carriers to add',
    });
    onSaved();
  }

  return (
    <BottomBar>
      {failureMessage !== undefined && <Banner icon="alert-circle" message={failureMessage} />}
      {children}
      <Button
        label={label}
        isDisabled={entries.length === 0}
        isLoading={status === 'saving' || status === 'saved'}
        onPress={() => (losses === '' ? void savePlan() : setStatus('confirming'))}
      />
      <ConfirmDialog
        isVisible={status === 'confirming'}
        title={`${label}?`}
        message={losses}
        confirmLabel="Save"
        cancelLabel="Keep reviewing"
        onConfirm={() => void savePlan()}
        onCancel={() => setStatus('reviewing')}
      />
    </BottomBar>
  );
}
