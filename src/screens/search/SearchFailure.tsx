import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RetryableFailureKind } from '../../api/failure';
import type { Nation } from '../../api/types';
import { Column } from '../../components/Column';
import { FailureBanner } from '../../components/FailureBanner';
import { RegulatorFallback } from '../../components/RegulatorFallback';
import { RequestFailure } from '../../components/RequestFailure';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import type { CarrierSearch } from '../../redux/search/useCarrierSearch';
import { SPACING } from '../../theme/metrics';
import { CarrierList } from './CarrierList';

interface SearchFailureProps {
  kind: RetryableFailureKind;
  query: string;
  nation: Nation | null;
  search: CarrierSearch;
}

export function SearchFailure({ kind, query, nation, search }: SearchFailureProps): ReactElement {
  const failureProps = { kind, onRetry: search.retry, isRetrying: search.isFetching };
  const regulators = <RegulatorFallback nation={nation} />;

  if (search.cachedRows.length === 0) {
    return (
      <ScrollContent>
        <RequestFailure {...failureProps} alternative={regulators} />
      </ScrollContent>
    );
  }
  return (
    <CarrierList
      rows={search.cachedRows}
      query={query}
      header={
        <Column>
          <FailureBanner
            {...failureProps}
            message="The registers were not searched. These are from your history and may be out of date."
          />
          <SectionHeader title="Stored on this phone" />
        </Column>
      }
      footer={<Column style={styles.footer}>{regulators}</Column>}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
