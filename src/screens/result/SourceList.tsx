import type { ReactElement } from 'react';

import type { CheckSnapshot } from '../../api/types';
import { DetailRow } from '../../components/DetailRow';
import { Footnote } from '../../components/Footnote';
import { GroupedList } from '../../components/GroupedList';
import { SectionHeader } from '../../components/SectionHeader';
import { getSnapshotCompany } from '../../domain/companies';
import { getLondonDate } from '../../domain/dates';
import {
  describeSourceDate,
  ENVIRONMENT_AGENCY_ATTRIBUTION,
  getSourceDate,
  INDEPENDENCE_STATEMENT,
  SOURCE_DETAILS,
} from '../../domain/sources';

export function SourceList({ snapshot }: { snapshot: CheckSnapshot }): ReactElement {
  const { nation } = snapshot.carrier;
  const registerDate = getSourceDate(snapshot, nation);
  const enforcementDate =
    nation === 'ENG' || snapshot.enforcement.length > 0 ? snapshot.enforcementSourceDate : null;
  const company = getSnapshotCompany(snapshot);

  return (
    <>
      <SectionHeader title="Sources" />
      <GroupedList>
        {registerDate && (
          <DetailRow label={SOURCE_DETAILS[nation].name} value={describeSourceDate(registerDate)} />
        )}
        {enforcementDate && (
          <DetailRow
            label={SOURCE_DETAILS.enforcement.name}
            value={describeSourceDate(enforcementDate)}
          />
        )}
        {company && (
          <DetailRow
            label={SOURCE_DETAILS.companies.publisher}
            value={describeSourceDate({
              date: getLondonDate(company.fetchedAt),
              kind: 'published',
            })}
          />
        )}
      </GroupedList>
      <Footnote>
        {(nation === 'ENG' || enforcementDate) && `${ENVIRONMENT_AGENCY_ATTRIBUTION}. `}
        {INDEPENDENCE_STATEMENT}
      </Footnote>
    </>
  );
}
