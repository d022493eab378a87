import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { formatCount } from '../../domain/text';
import type { RecordList } from '../../redux/records/hooks';

/** Says that records are missing from `recordList`, so that a gap never reads as "none". */
export function RecordProblems({ recordList }: { recordList: RecordList }): ReactElement | null {
  const { status, unreadableCount, retry } = recordList;

  if (status === 'failed') {
    return (
      <Banner
        tone="warning"
        title="Couldn’t read your records"
        message="Nothing has been deleted. Try again, or reopen the app."
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  return unreadableCount > 0 ? (
    <Banner
      tone="warning"
      message={`${formatCount(unreadableCount, 'record is', 'records are')} damaged on this phone and left out.`}
    />
  ) : null;
}
