import type { ReactElement } from 'react';

import type { Carrier, SourceDate } from '../api/types';
import { NATION_DETAILS } from '../domain/nations';
import { describeSourceDate } from '../domain/sources';
import { joinParts } from '../domain/text';
import { AppText } from './AppText';
import { PageHeading } from './PageHeading';
import { RegistrationLine } from './RegistrationLine';

interface CarrierIdentityProps {
  carrier: Carrier;
  sourceDate: SourceDate | null;
}

function formatAddress({ address, postcode }: Carrier): string | null {
  if (address === null || postcode === null) return address ?? postcode;
  return address.includes(postcode) ? address : `${address}, ${postcode}`;
}

/** Everything to compare with the van and the paperwork. */
export function CarrierIdentity({ carrier, sourceDate }: CarrierIdentityProps): ReactElement {
  const description = joinParts([
    carrier.tradingName && `Trading as ${carrier.tradingName}`,
    formatAddress(carrier),
  ]);

  return (
    <PageHeading title={carrier.name}>
      {description !== '' && (
        <AppText variant="small" color="textSecondary">
          {description}
        </AppText>
      )}
      <RegistrationLine
        regNumber={carrier.regNumber}
        details={[
          NATION_DETAILS[carrier.nation].name,
          sourceDate && describeSourceDate(sourceDate),
        ]}
      />
    </PageHeading>
  );
}
