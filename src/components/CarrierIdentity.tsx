import type { ReactElement } from 'react';

import type { Carrier, SourceDate } from '../api/types';
import { formatAddress } from '../domain/carriers';
import { NATION_DETAILS } from '../domain/nations';
import { describeSourceDate } from '../domain/sources';
import { AppText } from './AppText';
import { PageHeading } from './PageHeading';
import { RegistrationLine } from './RegistrationLine';

interface CarrierIdentityProps {
  carrier: Carrier;
  sourceDate: SourceDate | null;
}

/** Everything to compare with the van and the paperwork. */
export function CarrierIdentity({ carrier, sourceDate }: CarrierIdentityProps): ReactElement {
  const address = formatAddress(carrier);

  return (
    <PageHeading title={carrier.name}>
      {carrier.tradingName !== null && (
        <AppText variant="smallStrong">Trading as {carrier.tradingName}</AppText>
      )}
      {address !== null && (
        <AppText variant="small" color="textSecondary">
          {address}
        </AppText>
      )}
      <RegistrationLine
        regNumber={carrier.regNumber}
        details={[
          NATION_DETAILS[carrier.nation].shortName,
          sourceDate && describeSourceDate(sourceDate),
        ]}
      />
    </PageHeading>
  );
}
