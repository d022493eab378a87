import type { ReactElement } from 'react';

import type { EnforcementAction } from '../../api/types';
import { DetailRow } from '../../components/DetailRow';
import { GroupedList } from '../../components/GroupedList';
import { IconTile } from '../../components/IconTile';
import { RowContainer } from '../../components/RowContainer';
import { RowText } from '../../components/RowText';
import { formatDate } from '../../domain/dates';
import {
  formatFine,
  getActionTone,
  getEnforcementTypeLabel,
  MATCH_BASIS_LABELS,
} from '../../domain/enforcement';
import { joinParts } from '../../domain/text';

const NOT_PUBLISHED = 'Not published';

interface ActionCardProps {
  action: EnforcementAction;
  today: string;
}

export function ActionCard({ action, today }: ActionCardProps): ReactElement {
  const hasFineRow = action.type === 'court_case' || action.fineGbpPence !== null;

  return (
    <GroupedList>
      <RowContainer>
        <IconTile icon="hammer-outline" tone={getActionTone(action, today)} />
        <RowText
          title={joinParts([getEnforcementTypeLabel(action.type), formatDate(action.date)])}
          subtitle={action.matchBasis ? MATCH_BASIS_LABELS[action.matchBasis] : undefined}
        />
      </RowContainer>
      <DetailRow
        label="Name and address on the record"
        value={[action.offenderName, action.address].filter(Boolean).join('\n')}
      />
      <DetailRow label="Offence" value={action.offence || NOT_PUBLISHED} />
      <DetailRow label="Legislation" value={action.legislation || NOT_PUBLISHED} />
      {hasFineRow && <DetailRow label="Fine" value={formatFine(action.fineGbpPence)} />}
      {action.agencyFunction !== null && (
        <DetailRow label="Area of regulation" value={action.agencyFunction} />
      )}
    </GroupedList>
  );
}
