import { useState, type ReactElement } from 'react';

import type { ApiFailure } from '../../api/failure';
import { showToast } from '../../components/AppToast';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppDispatch } from '../../redux/hooks';
import { clearHistory, deleteDeviceData } from '../../redux/settings/thunks';

function describeDeletionFailure({ kind }: ApiFailure): string {
  return kind === 'storage'
    ? 'Couldn’t delete the data on this phone. Try again.'
    : 'Couldn’t reach Kerbcheck, so your data is still here. Try again when you’re connected.';
}

export function DeletionSection(): ReactElement {
  const dispatch = useAppDispatch();
  const [openDialog, setOpenDialog] = useState<'history' | 'data' | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  function handleClearHistory(): void {
    setOpenDialog(null);
    dispatch(clearHistory());
    showToast({ type: 'success', message: 'History cleared' });
  }

  async function handleDeleteData(): Promise<void> {
    setOpenDialog(null);
    setIsDeleting(true);
    const failure = await dispatch(deleteDeviceData());
    setIsDeleting(false);
    showToast(
      failure
        ? { type: 'error', message: describeDeletionFailure(failure) }
        : { type: 'success', message: 'Your data has been deleted' },
    );
  }

  return (
    <>
      <SectionHeader title="Your data" />
      <GroupedList>
        <ListRow
          kind="action"
          icon="time-outline"
          title="Clear history"
          onPress={() => setOpenDialog('history')}
        />
        <ListRow
          kind="destructive"
          icon="trash-outline"
          title={isDeleting ? 'Deleting…' : 'Delete my data'}
          subtitle="From this phone and from our server"
          onPress={isDeleting ? undefined : () => setOpenDialog('data')}
        />
      </GroupedList>
      <ConfirmDialog
        isDestructive
        isVisible={openDialog === 'history'}
        title="Clear history?"
        message="This removes your searches and the carriers you opened. Saved carriers and handover records stay."
        confirmLabel="Clear"
        onConfirm={handleClearHistory}
        onCancel={() => setOpenDialog(null)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={openDialog === 'data'}
        title="Delete all your data?"
        message="Saved carriers, notes, handover records, alerts and history are deleted for good. Export anything you need first. This doesn’t cancel a subscription."
        confirmLabel="Delete everything"
        onConfirm={() => void handleDeleteData()}
        onCancel={() => setOpenDialog(null)}
      />
    </>
  );
}
