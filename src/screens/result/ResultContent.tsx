import type { ReactElement } from 'react';

import type { Carrier } from '../../api/types';
import { CarrierIdentity } from '../../components/CarrierIdentity';
import { Footnote } from '../../components/Footnote';
import { HeadlineCard } from '../../components/HeadlineCard';
import { ScrollContent } from '../../components/ScrollContent';
import { useAnnouncement } from '../../components/useAnnouncement';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { Assessment } from '../../domain/assessment';
import { formatRelativeDateTime } from '../../domain/dates';
import type { CarrierCheck } from '../../redux/checks/hooks';
import { useToday } from '../../redux/session/hooks';
import { RefreshStatus } from './RefreshStatus';
import { RegisterNotices } from './RegisterNotices';
import { RegulatorLinks } from './RegulatorLinks';
import { ResultRecords } from './ResultRecords';
import { SignalList } from './SignalList';
import { SourceList } from './SourceList';
import { SuccessorLink } from './SuccessorLink';

interface ResultContentProps {
  check: CarrierCheck & { carrier: Carrier; assessment: Assessment };
  query: string | undefined;
}

export function ResultContent({ check, query }: ResultContentProps): ReactElement {
  const { carrier, assessment, snapshot, sourceDate, isRefreshing, recheck } = check;
  const today = useToday();
  const refreshOptions = usePullToRefresh(recheck, isRefreshing);
  const { headline } = assessment;
  useAnnouncement(`${headline.title}. ${headline.nextStep}`);
  // After a red headline the next step is a call, not a handover.
  const isRegulatorFirst = headline.tone === 'danger';

  return (
    <ScrollContent {...refreshOptions}>
      <CarrierIdentity carrier={carrier} sourceDate={sourceDate} />
      <HeadlineCard headline={headline} />
      <RefreshStatus check={check} />
      {snapshot?.successor && <SuccessorLink successor={snapshot.successor} query={query} />}
      {assessment.notices.length > 0 && <RegisterNotices notices={assessment.notices} />}
      <SignalList
        signals={assessment.signals}
        snapshot={snapshot}
        isFetching={isRefreshing}
        onRecheck={recheck}
      />
      {snapshot && <Footnote>Checked {formatRelativeDateTime(snapshot.takenAt, today)}</Footnote>}
      {isRegulatorFirst && <RegulatorLinks carrier={carrier} />}
      <ResultRecords carrier={carrier} snapshot={snapshot} query={query} />
      {!isRegulatorFirst && <RegulatorLinks carrier={carrier} />}
      {snapshot && <SourceList snapshot={snapshot} />}
    </ScrollContent>
  );
}
