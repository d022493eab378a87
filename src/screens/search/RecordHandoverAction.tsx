import type { Nation, SearchPage } from '../../api/types';

interface RecordHandoverActionProps {
  query: string;
  /** Null when every nation was searched. */
  nation: Nation | null;
  /** The response that had no results. */
  page: SearchPage;
}

export function RecordHandoverAction(_props: RecordHandoverActionProps): null {
  return null;
}
