import type { ReactElement } from 'react';

import type { CheckSnapshot } from '../../api/types';
import { getSnapshotCompany } from '../../domain/companies';
import type { RootScreenProps } from '../../navigation/types';
import { SnapshotScreen } from '../result/SnapshotScreen';
import { CompanySummary } from './CompanySummary';
import { FilingList } from './FilingList';

function renderCompany(snapshot: CheckSnapshot): ReactElement | null {
  const company = getSnapshotCompany(snapshot);

  return (
    company && (
      <FilingList
        companyNumber={company.companyNumber}
        header={<CompanySummary company={company} holderName={snapshot.carrier.name} />}
      />
    )
  );
}

export function CompanyScreen({ route }: RootScreenProps<'Company'>): ReactElement {
  return <SnapshotScreen carrierId={route.params.carrierId} renderContent={renderCompany} />;
}
