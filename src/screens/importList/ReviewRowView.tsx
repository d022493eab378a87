import { memo, type ReactElement } from 'react';

import type { Carrier } from '../../api/types';
import { AppText } from '../../components/AppText';
import { CheckboxRow } from '../../components/ChoiceRows';
import { Column } from '../../components/Column';
import { RegistrationLine } from '../../components/RegistrationLine';
import { RowContainer } from '../../components/RowContainer';
import { RowText } from '../../components/RowText';
import { ToneChip, ToneChipList } from '../../components/ToneChip';
import {
  describeImportInput,
  isNoteTooLong,
  listNumberHolderChips,
  type ReviewRow,
} from '../../domain/importReview';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { NATION_DETAILS } from '../../domain/nations';
import type { RegisterDates } from '../../domain/sources';
import { joinParts } from '../../domain/text';
import { useAssessment } from '../../redux/checks/hooks';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';

interface CandidateDetailsProps {
  carrier: Carrier;
  dates: RegisterDates;
  /** The carrier has the row's number under another name. */
  isNumberHolder: boolean;
}

function CandidateDetails({ carrier, dates, isNumberHolder }: CandidateDetailsProps): ReactElement {
  const styles = useStyles();
  const { chips } = useAssessment(carrier, dates);

  return (
    <Column gap="xs" style={styles.details}>
      <RegistrationLine
        regNumber={carrier.regNumber}
        details={[NATION_DETAILS[carrier.nation].shortName, carrier.postcode]}
      />
      <ToneChipList chips={isNumberHolder ? listNumberHolderChips(chips) : chips} />
    </Column>
  );
}

function Note({ note }: { note: string }): ReactElement {
  const styles = useStyles();

  return (
    <Column gap="xs" style={styles.details}>
      <AppText variant="caption" color="textSecondary">
        Note: {note}
      </AppText>
      {isNoteTooLong(note) && (
        <ToneChip tone="warning" label={`Note will be cut to ${MAX_NOTE_LENGTH} characters`} />
      )}
    </Column>
  );
}

interface ReviewRowViewProps {
  row: ReviewRow;
  dates: RegisterDates;
  selectedIds: readonly string[] | undefined;
  onToggle: (rowNumber: number, carrierId: string) => void;
}

/** A row of the user's list, with a tick box for each carrier that it may mean. */
export const ReviewRowView = memo(function ReviewRowView({
  row,
  dates,
  selectedIds = [],
  onToggle,
}: ReviewRowViewProps): ReactElement {
  const styles = useStyles();
  const { rowNumber, group, originalRowNumber, input } = row;
  const candidates = group === 'already_saved' || group === 'duplicate' ? [] : row.candidates;
  const note = input.note !== null && <Note note={input.note} />;
  const position = joinParts([
    `Row ${rowNumber}`,
    originalRowNumber !== null && `Same carrier as row ${originalRowNumber}`,
    group === 'already_saved' && `Saved as ${row.candidates[0]?.name}`,
  ]);

  return (
    <>
      {group !== 'matched' && (
        <RowContainer>
          <RowText title={describeImportInput(row)} subtitle={position}>
            {note}
          </RowText>
        </RowContainer>
      )}
      {candidates.map((carrier, index) => (
        <Column key={index} style={group !== 'matched' && styles.candidate}>
          <CheckboxRow
            title={carrier.name}
            subtitle={carrier.tradingName ? `Trading as ${carrier.tradingName}` : undefined}
            isChecked={selectedIds.includes(carrier.id)}
            onChange={() => onToggle(rowNumber, carrier.id)}
          >
            <CandidateDetails
              carrier={carrier}
              dates={dates}
              isNumberHolder={group === 'name_mismatch' && index === 0}
            />
            {group === 'matched' && (
              <>
                <AppText variant="caption" color="textSecondary" style={styles.origin}>
                  {position}: {describeImportInput(row)}
                </AppText>
                {note}
              </>
            )}
          </CheckboxRow>
        </Column>
      ))}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  details: { alignItems: 'flex-start' },
  origin: { marginTop: SPACING.xs },
  candidate: { borderTopWidth: 1, borderTopColor: colors.border },
}));
