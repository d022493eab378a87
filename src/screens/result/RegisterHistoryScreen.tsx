import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CheckSnapshot } from '../../api/types';
import { Card } from '../../components/Card';
import { CarrierIdentity } from '../../components/CarrierIdentity';
import { Footnote } from '../../components/Footnote';
import { ScrollContent } from '../../components/ScrollContent';
import { describeObservationStart, describeRegisterChange } from '../../domain/registerChanges';
import { getSourceDate } from '../../domain/sources';
import type { RootScreenProps } from '../../navigation/types';
import { SnapshotScreen } from './SnapshotScreen';
import { TimelineEntry } from './TimelineEntry';

function renderTimeline(snapshot: CheckSnapshot): ReactElement {
  const { carrier, history } = snapshot;

  return (
    <ScrollContent>
      <CarrierIdentity carrier={carrier} sourceDate={getSourceDate(snapshot, carrier.nation)} />
      <Card>
        <View>
          {history.changes.map((change) => (
            <TimelineEntry
              key={change.id}
              date={change.date}
              {...describeRegisterChange(change, carrier.nation)}
            />
          ))}
          <TimelineEntry
            isLast
            date={history.observedSince}
            tone="neutral"
            title="History begins"
            detail={null}
          />
        </View>
      </Card>
      <Footnote>
        {describeObservationStart(history.observedSince)} Each date is when the register’s data
        first showed the change.
      </Footnote>
    </ScrollContent>
  );
}

export function RegisterHistoryScreen({ route }: RootScreenProps<'RegisterHistory'>): ReactElement {
  return <SnapshotScreen carrierId={route.params.carrierId} renderContent={renderTimeline} />;
}
