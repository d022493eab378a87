import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CheckSnapshot } from '../../api/types';
import { Column } from '../../components/Column';
import { SignalCard, type SignalAction } from '../../components/SignalCard';
import type { Signal } from '../../domain/assessment';

interface SignalListProps {
  signals: readonly Signal[];
  snapshot: CheckSnapshot | null;
  isFetching: boolean;
  onRecheck: () => void;
}

export function SignalList({
  signals,
  snapshot,
  isFetching,
  onRecheck,
}: SignalListProps): ReactElement {
  const navigation = useNavigation();
  const isCompanyUnavailable = snapshot?.companyLookupStatus === 'unavailable';

  function getAction({ kind }: Signal): SignalAction | undefined {
    if (snapshot === null) return undefined;
    const params = { carrierId: snapshot.carrierId };
    if (kind === 'enforcement' && snapshot.enforcement.length > 0) {
      return {
        icon: 'chevron-forward',
        hint: 'Shows each action',
        onPress: () => navigation.navigate('Enforcement', params),
      };
    }
    if (kind === 'company' && isCompanyUnavailable) {
      return { icon: 'refresh', hint: 'Tries Companies House again', onPress: onRecheck };
    }
    if (kind === 'company' && snapshot.company !== null) {
      return {
        icon: 'chevron-forward',
        hint: 'Shows the company’s details and filings',
        onPress: () => navigation.navigate('Company', params),
      };
    }
    return undefined;
  }

  return (
    <Column gap="sm">
      {signals.map((signal) => (
        <SignalCard
          key={signal.kind}
          signal={signal}
          isLoading={
            signal.isPending || (signal.kind === 'company' && isCompanyUnavailable && isFetching)
          }
          action={getAction(signal)}
        />
      ))}
    </Column>
  );
}
