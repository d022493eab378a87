import { useEffect, useEffectEvent } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks';
import { storageProblemShown, type StorageProblem } from './slice';

const PROBLEM_MESSAGES: Record<StorageProblem, string> = {
  read_failed:
    'Kerbcheck couldn’t read its data on this phone. You can still search. Reopen the app to try again.',
  write_failed: 'Couldn’t save to this phone. Free up some storage, then try again.',
  unreadable_data:
    'Some data on this phone was damaged. Check your saved carriers, notes and settings.',
};

/** Calls `showMessage` once for each storage problem. */
export function useStorageProblems(showMessage: (message: string) => void): void {
  const dispatch = useAppDispatch();
  const problem = useAppSelector((state) => state.storage.problem);
  const onProblem = useEffectEvent(showMessage);

  useEffect(() => {
    if (problem === null) return;
    onProblem(PROBLEM_MESSAGES[problem]);
    dispatch(storageProblemShown());
  }, [dispatch, problem]);
}

/** True while the stored data is unknown, so an empty list does not mean that nothing is saved. */
export function useHasStorageFailed(): boolean {
  return useAppSelector((state) => state.storage.status === 'failed');
}
