import type { ReactElement } from 'react';

import type { Carrier } from '../../api/types';
import { CarrierIdentity } from '../../components/CarrierIdentity';
import { PageHeading } from '../../components/PageHeading';
import { ToneChipList } from '../../components/ToneChip';
import { EMPTY_SEARCH_CHIP, getSubjectTitle } from '../../domain/handover';
import type { HandoverDetails } from '../../domain/records';
import { getSavedChips } from '../../domain/savedList';
import { useAssessment } from '../../redux/checks/hooks';

function CarrierSummary({ carrier }: { carrier: Carrier }): ReactElement {
  const assessment = useAssessment(carrier);

  return (
    <>
      <CarrierIdentity carrier={carrier} sourceDate={null} />
      <ToneChipList chips={getSavedChips({ assessment })} />
    </>
  );
}

/** What the record is about, to compare with the van while filling in the form. */
export function SubjectSummary(props: Pick<HandoverDetails, 'subject' | 'query'>): ReactElement {
  return props.subject.kind === 'carrier' ? (
    <CarrierSummary carrier={props.subject.carrier} />
  ) : (
    <>
      <PageHeading title={getSubjectTitle(props)} />
      <ToneChipList chips={[EMPTY_SEARCH_CHIP]} />
    </>
  );
}
