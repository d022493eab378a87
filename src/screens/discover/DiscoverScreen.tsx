import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState, type ReactElement } from 'react';

import { api } from '../../api/api';
import { getFailure } from '../../api/failure';
import type { Nation } from '../../api/types';
import { FilterChips } from '../../components/FilterChips';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { NATION_DETAILS, NATIONS } from '../../domain/nations';
import { useProStatus } from '../../redux/pro/hooks';
import { useToday } from '../../redux/session/hooks';
import { PaywallContent } from '../paywall/PaywallContent';
import { NationBreakdown } from './NationBreakdown';
import { Overview } from './Overview';
import { RequestStatus } from './RequestStatus';

type Section = 'overview' | 'nations';

const SECTION_OPTIONS: { value: Section; label: string }[] = [
  { value: 'overview', label: 'Overview' },
  { value: 'nations', label: 'Nations' },
];

const NATION_OPTIONS = NATIONS.map((value) => ({ value, label: NATION_DETAILS[value].shortName }));

export function DiscoverScreen(): ReactElement {
  const proStatus = useProStatus();

  return proStatus.kind === 'active' ? (
    <Statistics purchaseToken={proStatus.entitlement.purchaseToken} />
  ) : (
    <PaywallContent reason="discover" />
  );
}

function Statistics({ purchaseToken }: { purchaseToken: string }): ReactElement {
  const isFocused = useIsFocused();
  const today = useToday();
  const [section, setSection] = useState<Section>('overview');
  const [nation, setNation] = useState<Nation>('ENG');
  const isOverview = section === 'overview';

  const overviewQuery = api.useGetStatsOverviewQuery();
  const nationQuery = api.useGetNationStatsQuery(isOverview ? skipToken : nation);
  const { currentData, error, isFetching, refetch } = isOverview ? overviewQuery : nationQuery;
  const failure = getFailure(error);
  const refresh = (): void => void refetch();
  const refreshOptions = usePullToRefresh(refresh, isFetching);

  // A tab stays mounted, so a new visit, a new day and a new purchase each need a request.
  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, today, purchaseToken, refetch]);

  if (failure?.kind === 'pro_required') return <PaywallContent reason="discover" />;
  return (
    <Screen hasTopInset>
      <ScrollContent {...refreshOptions}>
        <LargeTitle title="Discover" />
        <SegmentedControl
          label="Statistics"
          options={SECTION_OPTIONS}
          selectedValue={section}
          onSelect={setSection}
        />
        {!isOverview && (
          <FilterChips
            label="Nation"
            options={NATION_OPTIONS}
            selectedValue={nation}
            onSelect={setNation}
          />
        )}
        <RequestStatus
          failure={failure}
          hasData={currentData !== undefined}
          isFetching={isFetching}
          onRetry={refresh}
        />
        {isOverview
          ? overviewQuery.currentData && <Overview overview={overviewQuery.currentData} />
          : nationQuery.currentData && <NationBreakdown stats={nationQuery.currentData} />}
      </ScrollContent>
    </Screen>
  );
}
