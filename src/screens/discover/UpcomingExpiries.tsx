import type { ReactElement } from 'react';

import type { Carrier, SourceDate } from '../../api/types';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatDate } from '../../domain/dates';
import { describeSourceDate } from '../../domain/sources';
import { NO_DATA } from '../../domain/statistics';
import { AssessedCarrierRow } from '../search/AssessedCarrierRow';

interface UpcomingExpiriesProps {
  /** Null if the register publishes no expiry dates. */
  carriers: readonly Carrier[] | null;
  sourceDate: SourceDate;
}

export function UpcomingExpiries({ carriers, sourceDate }: UpcomingExpiriesProps): ReactElement {
  return (
    <>
      <SectionHeader title="Upcoming expiries" trailing={describeSourceDate(sourceDate)} />
      <GroupedList>
        {carriers === null && (
          <ListRow title={NO_DATA} subtitle="This register doesn’t publish expiry dates." />
        )}
        {carriers?.length === 0 && (
          <ListRow title="None due" subtitle="No registration in force has an expiry date." />
        )}
        {carriers?.map((carrier) => (
          <AssessedCarrierRow
            key={carrier.id}
            carrier={carrier}
            dates={{
              sourceDates: { [carrier.nation]: sourceDate.date },
              sourceDateKinds: { [carrier.nation]: sourceDate.kind },
            }}
            footer={
              carrier.expiryDate ? `Expiry date ${formatDate(carrier.expiryDate)}` : undefined
            }
          />
        ))}
      </GroupedList>
    </>
  );
}
