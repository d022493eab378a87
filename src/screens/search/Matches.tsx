import { useMemo, type ReactElement } from 'react';

import type { SearchPage } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/Column';
import { Footnote } from '../../components/Footnote';
import { NextPageStatus } from '../../components/NextPageStatus';
import { SectionHeader } from '../../components/SectionHeader';
import { SlowNotice } from '../../components/SlowNotice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { describeSearchedRegisters } from '../../domain/sources';
import { formatCount } from '../../domain/text';
import type { CarrierSearch } from '../../redux/search/useCarrierSearch';
import { useIsOnline } from '../../redux/session/hooks';
import { CarrierList } from './CarrierList';
import { OfflineBanner } from './OfflineBanner';

interface MatchesProps {
  query: string;
  search: CarrierSearch;
  page: SearchPage;
}

function describeMatchCount({ results, hasMore, isNearMatch }: SearchPage): string {
  const noun = isNearMatch ? 'near match' : 'match';
  const count = formatCount(results.length, noun, `${noun}es`);
  return hasMore ? `First ${count}` : count;
}

export function Matches({ query, search, page }: MatchesProps): ReactElement {
  const isOnline = useIsOnline();
  const rows = useMemo(() => page.results.map((carrier) => ({ carrier, dates: page })), [page]);
  // The previous query's rows stay while the next loads, so the header must not describe them.
  const isLoading = search.status === 'loading';
  useAnnouncement(isLoading ? null : describeMatchCount(page));

  const header = isLoading ? (
    <Column>
      <SlowNotice />
      <SectionHeader title="Searching…" />
    </Column>
  ) : (
    <Column>
      {!isOnline && <OfflineBanner />}
      {page.isNearMatch && (
        <Banner
          message={`Nothing matches “${query}” exactly. Check the spelling against the paperwork.`}
        />
      )}
      <SectionHeader title={describeMatchCount(page)} trailing={describeSearchedRegisters(page)} />
    </Column>
  );
  const footer = (
    <>
      <NextPageStatus
        failure={search.failure}
        isFetching={search.isFetching && !isLoading}
        onRetry={search.retry}
      />
      {!isLoading && page.hasMore && !search.canLoadMore && (
        <Footnote>More carriers match. Type more of the name, or a full postcode.</Footnote>
      )}
    </>
  );

  return (
    <CarrierList
      rows={rows}
      query={query}
      header={header}
      footer={footer}
      onEndReached={search.loadMore}
    />
  );
}
