import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRetryableKind } from '../../api/failure';
import type { Nation } from '../../api/types';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useCarrierSearch } from '../../redux/search/useCarrierSearch';
import { useIsOnline } from '../../redux/session/hooks';
import { SPACING } from '../../theme/metrics';
import { HistorySection } from './HistorySection';
import { Matches } from './Matches';
import { NationFilter } from './NationFilter';
import { NoResults } from './NoResults';
import { OfflineBanner } from './OfflineBanner';
import { PendingSearch } from './PendingSearch';
import { RecentSection } from './RecentSection';
import { SearchFailure } from './SearchFailure';
import { SearchHeader } from './SearchHeader';
import { useAndroidBack } from './useAndroidBack';

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [nation, setNation] = useState<Nation | null>(null);
  const search = useCarrierSearch(text, nation);
  const isOnline = useIsOnline();
  const query = text.trim();
  useAndroidBack(text === '' ? null : () => setText(''));

  function repeatSearch(previousQuery: string, previousNation: Nation | null): void {
    setText(previousQuery);
    setNation(previousNation);
  }

  // Each state has its own key, so that none inherits another's scroll offset.
  function renderContent(): ReactElement {
    const { status, page, failure } = search;
    if (status === 'idle') {
      return (
        <ScrollContent key="idle">
          {!isOnline && <OfflineBanner />}
          <HistorySection onRepeatSearch={repeatSearch} />
          {isOnline && <RecentSection />}
        </ScrollContent>
      );
    }
    if (status === 'failed' && failure) {
      return (
        <SearchFailure
          kind={getRetryableKind(failure)}
          query={query}
          nation={nation}
          search={search}
        />
      );
    }
    if (page === null) return <PendingSearch query={query} nation={nation} />;
    if (page.results.length === 0) {
      return (
        <ScrollContent key="empty">
          <NoResults
            query={query}
            nation={nation}
            page={page}
            onClearNation={() => setNation(null)}
          />
        </ScrollContent>
      );
    }
    return <Matches query={query} search={search} page={page} />;
  }

  return (
    <Screen>
      <SearchHeader text={text} onChangeText={setText} onSubmit={search.submit} />
      <View style={styles.filter}>
        <NationFilter nation={nation} onChange={setNation} />
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
