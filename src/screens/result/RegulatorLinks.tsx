import type { ReactElement } from 'react';

import type { Carrier } from '../../api/types';
import { callNumber, openWebPage } from '../../components/externalLinks';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { getOfficialRegisterUrl, NATION_DETAILS } from '../../domain/nations';

export function RegulatorLinks({ carrier }: { carrier: Carrier }): ReactElement {
  const { regulator, regulatorInSentence, phone } = NATION_DETAILS[carrier.nation];

  return (
    <>
      <SectionHeader title="Confirm with the regulator" />
      <GroupedList>
        <ListRow
          kind="link"
          icon="globe-outline"
          title="Official register"
          subtitle={regulator}
          onPress={() => openWebPage(getOfficialRegisterUrl(carrier))}
        />
        {phone !== null && (
          <ListRow
            kind="action"
            icon="call-outline"
            title={`Call ${regulatorInSentence}`}
            subtitle={phone}
            onPress={() => callNumber(phone)}
          />
        )}
      </GroupedList>
    </>
  );
}
