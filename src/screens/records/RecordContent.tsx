import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { CarrierIdentity } from '../../components/CarrierIdentity';
import { Column } from '../../components/Column';
import { DetailRow } from '../../components/DetailRow';
import { Footnote } from '../../components/Footnote';
import { GroupedList } from '../../components/GroupedList';
import { HeadlineCard } from '../../components/HeadlineCard';
import { PageHeading } from '../../components/PageHeading';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SignalCard } from '../../components/SignalCard';
import { formatDate, formatDateTime, getLondonDate } from '../../domain/dates';
import {
  EMPTY_SEARCH_HEADLINE,
  getSubjectTitle,
  listAnswers,
  listAnswerWarnings,
} from '../../domain/handover';
import { assessRecord, type HandoverRecord } from '../../domain/records';
import { describeSnapshotAge } from '../../domain/snapshotAge';
import { listRegisterSources, TRANSFER_NOTE_STATEMENT } from '../../domain/sources';
import { joinSentences } from '../../domain/text';
import { SourceList } from '../result/SourceList';

function DetailList({ details }: { details: { label: string; value: string }[] }): ReactElement {
  return (
    <GroupedList>
      {details.map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </GroupedList>
  );
}

export function RecordContent({ record }: { record: HandoverRecord }): ReactElement {
  const { subject, recordedAt } = record;
  const assessment = assessRecord(record);
  const warnings = listAnswerWarnings(record);
  const notice = joinSentences([
    subject.kind === 'carrier' && describeSnapshotAge(subject.snapshot, recordedAt),
    ...(assessment?.notices ?? []),
  ]);

  return (
    <ScrollContent>
      {subject.kind === 'carrier' ? (
        <CarrierIdentity carrier={subject.carrier} sourceDate={null} />
      ) : (
        <PageHeading title={getSubjectTitle(record)} />
      )}
      <Banner
        icon="lock-closed"
        title={`Recorded ${formatDateTime(recordedAt)}`}
        message="What the registers said then. It never changes."
      />
      {warnings.map(({ tone, label }) => (
        <Banner key={label} tone={tone} message={label} />
      ))}
      <HeadlineCard headline={assessment?.headline ?? EMPTY_SEARCH_HEADLINE} />
      {notice !== '' && <Banner message={notice} />}
      <SectionHeader title="At the handover" />
      <DetailList details={listAnswers(record)} />
      {assessment && (
        <>
          <SectionHeader title={`Signals on ${formatDate(getLondonDate(recordedAt))}`} />
          <Column gap="sm">
            {assessment.signals.map((signal) => (
              <SignalCard key={signal.kind} signal={signal} />
            ))}
          </Column>
        </>
      )}
      {subject.kind === 'carrier' ? (
        subject.snapshot && <SourceList snapshot={subject.snapshot} />
      ) : (
        <>
          <SectionHeader title="Registers searched" />
          <DetailList details={listRegisterSources(subject)} />
        </>
      )}
      <Footnote>{TRANSFER_NOTE_STATEMENT}</Footnote>
    </ScrollContent>
  );
}
