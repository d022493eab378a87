import type { ReactElement } from 'react';

import type { CompanyStatus } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/Column';
import { DetailRow } from '../../components/DetailRow';
import { openWebPage } from '../../components/externalLinks';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { PageHeading } from '../../components/PageHeading';
import { ToneChipList } from '../../components/ToneChip';
import {
  describeNameDifference,
  getCompaniesHouseUrl,
  listCompanyFlags,
} from '../../domain/companies';
import { formatDate, getLondonDate } from '../../domain/dates';

interface CompanySummaryProps {
  company: CompanyStatus;
  holderName: string;
}

export function CompanySummary({ company, holderName }: CompanySummaryProps): ReactElement {
  const { companyNumber, incorporationDate, previousNames } = company;

  return (
    <Column>
      <PageHeading title={company.name} />
      <ToneChipList chips={listCompanyFlags(company)} />
      {company.nameDiffers && (
        <Banner tone="warning" message={describeNameDifference(holderName, company.name)} />
      )}
      <GroupedList>
        <DetailRow isMonospace label="Company number" value={companyNumber} />
        {incorporationDate !== null && (
          <DetailRow label="Incorporated" value={formatDate(incorporationDate)} />
        )}
        {previousNames.length > 0 && (
          <DetailRow label="Previous names" value={previousNames.join('\n')} />
        )}
        <DetailRow label="Status as of" value={formatDate(getLondonDate(company.fetchedAt))} />
        <ListRow
          kind="link"
          title="View at Companies House"
          onPress={() => openWebPage(getCompaniesHouseUrl(companyNumber))}
        />
      </GroupedList>
    </Column>
  );
}
