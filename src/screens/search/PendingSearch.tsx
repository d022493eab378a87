import type { ReactElement } from 'react';

import type { Nation } from '../../api/types';
import { GroupedList } from '../../components/GroupedList';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { SlowNotice } from '../../components/SlowNotice';
import { useIsSlow } from '../../components/useIsSlow';
import { selectCachedRows } from '../../redux/history/selectors';
import { useAppSelector } from '../../redux/hooks';
import { AssessedCarrierRow } from './AssessedCarrierRow';

const MAX_ROW_COUNT = 4;

interface PendingSearchProps {
  query: string;
  nation: Nation | null;
}

/** Once the search is slow, matches that are stored on the phone replace the skeleton. */
export function PendingSearch({ query, nation }: PendingSearchProps): ReactElement {
  const isSlow = useIsSlow();
  const rows = useAppSelector((state) => (isSlow ? selectCachedRows(state, query, nation) : null));

  return (
    <ScrollContent>
      <SlowNotice />
      {rows?.length ? (
        <>
          <SectionHeader title="Stored on this phone" trailing="may be out of date" />
          <GroupedList>
            {rows.slice(0, MAX_ROW_COUNT).map((row) => (
              <AssessedCarrierRow key={row.carrier.id} {...row} query={query} />
            ))}
          </GroupedList>
        </>
      ) : (
        <>
          <SectionHeader title="Searching…" />
          <SkeletonList label="Searching the registers" rowCount={MAX_ROW_COUNT} />
        </>
      )}
    </ScrollContent>
  );
}
