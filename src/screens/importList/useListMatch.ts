import { useState } from 'react';

import { api } from '../../api/api';
import { getFailure, getRetryableKind, type ApiFailure } from '../../api/failure';
import type { ImportResult } from '../../api/types';
import { FAILURE_CONTENT } from '../../components/RequestFailure';
import { MAX_IMPORT_MEGABYTES } from '../../domain/limits';
import { useServices } from '../../services/ServicesContext';
import { useProGate } from '../paywall/useProGate';

const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
const UNREADABLE_TITLE = 'Couldn’t import this list';

interface ImportProblem {
  title: string;
  message: string;
  /** Absent if the same list would fail again. */
  retry?: () => void;
}

export interface ListMatch {
  result: ImportResult | undefined;
  pendingSource: 'file' | 'text' | null;
  problem: ImportProblem | null;
  matchFile: () => void;
  matchText: (text: string) => void;
  reset: () => void;
}

const TOO_LARGE_PROBLEM: ImportProblem = {
  title: UNREADABLE_TITLE,
  message: `This list is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it and import each part.`,
};

const UNOPENED_FILE_PROBLEM: ImportProblem = {
  title: 'Couldn’t open the file',
  message: 'Download it to this phone, then choose it again.',
};

function describeFailure(failure: ApiFailure, retry: () => void): ImportProblem {
  if (failure.kind === 'invalid') {
    return { title: UNREADABLE_TITLE, message: failure.detail ?? 'Save it as CSV and try again.' };
  }
  const { title, message } = FAILURE_CONTENT[getRetryableKind(failure)];
  return { title, message, retry };
}

/** Sends a file or pasted text to the server, which matches its rows against the registers. */
export function useListMatch(): ListMatch {
  const { documents } = useServices();
  const { openPaywall } = useProGate();
  const [matchImport, { data: result, reset }] = api.useMatchImportMutation();
  const [pendingSource, setPendingSource] = useState<ListMatch['pendingSource']>(null);
  const [problem, setProblem] = useState<ImportProblem | null>(null);

  async function matchList(list: Uint8Array | string): Promise<void> {
    setProblem(null);
    setPendingSource(typeof list === 'string' ? 'text' : 'file');
    const failure = getFailure((await matchImport(list)).error);
    setPendingSource(null);
    const retry = (): void => void matchList(list);
    if (failure?.kind === 'pro_required') openPaywall('import', retry);
    else if (failure) setProblem(describeFailure(failure, retry));
  }

  async function matchPickedFile(): Promise<void> {
    const file = await documents.pickFile();
    if (file === null) return;
    if (file.size > MAX_IMPORT_BYTES) setProblem(TOO_LARGE_PROBLEM);
    else await matchList(await file.readBytes());
  }

  return {
    result,
    pendingSource,
    problem,
    reset,
    matchFile: () => void matchPickedFile().catch(() => setProblem(UNOPENED_FILE_PROBLEM)),
    matchText(text) {
      if (new TextEncoder().encode(text).length > MAX_IMPORT_BYTES) setProblem(TOO_LARGE_PROBLEM);
      else void matchList(text);
    },
  };
}
