import { isEqual } from 'es-toolkit/predicate';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import type { ImportResult } from '../../api/types';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import {
  createInitialSelection,
  groupImportRows,
  planImport,
  toggleCandidate,
} from '../../domain/importReview';
import { useSavedRows } from '../../redux/saved/hooks';
import { OmittedRows } from './OmittedRows';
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
  const omittedRows = useMemo(() => {
    const rowNumbers = new Set(plan.omittedRowNumbers);
    return rows.filter((row) => rowNumbers.has(row.rowNumber));
  }, [rows, plan]);
  const [isConfirmingChange, setIsConfirmingChange] = useState(false);
  const handleToggle = useCallback((rowNumber: number, carrierId: string) => {
    setSelection((previous) => toggleCandidate(previous, rowNumber, carrierId));
  }, []);

  function handleChangeList(): void {
    if (isEqual(selection, createInitialSelection(result.rows))) onChangeList();
    else setIsConfirmingChange(true);
  }

  return (
    <>
      <ReviewList
        rows={rows}
        dates={result}
        selection={selection}
        onToggle={handleToggle}
        onChangeList={handleChangeList}
      />
      <SaveBar plan={plan} onSaved={onSaved}>
        {omittedRows.length > 0 && <OmittedRows rows={omittedRows} />}
      </SaveBar>
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingChange}
        title="Discard your choices?"
        message="Nothing from this list has been saved."
        confirmLabel="Discard"
        cancelLabel="Keep reviewing"
        onConfirm={onChangeList}
        onCancel={() => setIsConfirmingChange(false)}
      />
    </>
  );
}
