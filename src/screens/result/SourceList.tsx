import type { ReactElement } from 'react';

import type { CheckSnapshot } from '../../api/types';
import { DetailRow } from '../../components/DetailRow';
import { Footnote } from '../../components/Footnote';
import { GroupedList } from '../../components/GroupedList';
import { SectionHeader } from '../../components/SectionHeader';
import {
  ENVIRONMENT_AGENCY_ATTRIBUTION,
  INDEPENDENCE_STATEMENT,
  listSnapshotSources,
  usesEnvironmentAgencyData,
} from '../../domain/sources';
import { HistorySummary } from './HistorySummary';

export function SourceList({ snapshot }: { snapshot: CheckSnapshot }): ReactElement {
  return (
    <>
      <SectionHeader title="History and sources" />
      <GroupedList>
        <HistorySummary snapshot={snapshot} />
        {listSnapshotSources(snapshot).map((source) => (
          <DetailRow key={source.label} {...source} />
        ))}
      </GroupedList>
      <Footnote>
        {usesEnvironmentAgencyData(snapshot) && `${ENVIRONMENT_AGENCY_ATTRIBUTION}. `}
        {INDEPENDENCE_STATEMENT}
      </Footnote>
    </>
  );
}
