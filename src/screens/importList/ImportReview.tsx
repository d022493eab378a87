import { useCallback, useMemo, useState, type ReactElement } from 'react';

import type { ImportResult } from '../../api/types';
import {
  createInitialSelection,
  groupImportRows,
  planImport,
  toggleCandidate,
} from '../../domain/importReview';
import { useSavedRows } from '../../redux/saved/hooks';
import { ReviewList } from './ReviewList';
import { SaveBar } from './SaveBar';

interface ImportReviewProps {
  result: ImportResult;
  onChangeList: () => void;
  onSaved: () => void;
}

export function ImportReview({ result, onChangeList, onSaved }: ImportReviewProps): ReactElement {
  const savedRows = useSavedRows();
  // Fixed for the review, or its rows would move to "Already saved" while they are being saved.
  const [savedIds] = useState(() => new Set(savedRows.map(({ carrier }) => carrier.id)));
  const [selection, setSelection] = useState(() => createInitialSelection(result.rows));
  const rows = useMemo(() => groupImportRows(result.rows, savedIds), [result, savedIds]);
  const plan = useMemo(() => planImport(rows, selection, savedIds), [rows, selection, savedIds]);
  const handleToggle = useCallback((rowNumber: number, carrierId: string) => {
    setSelection((previous) => toggleCandidate(previous, rowNumber, carrierId));
  }, []);

  return (
    <>
      <ReviewList
        rows={rows}
        dates={result}
        selection={selection}
        onToggle={handleToggle}
        onChangeList={onChangeList}
      />
      <SaveBar plan={plan} onSaved={onSaved} />
    </>
  );
}
