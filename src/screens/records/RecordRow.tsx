import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { RowContainer } from '../../components/RowContainer';
import { RowText } from '../../components/RowText';
import { ToneChipList } from '../../components/ToneChip';
import { formatDateTime } from '../../domain/dates';
import { getSubjectTitle, listRecordChips, summariseAnswers } from '../../domain/handover';
import type { HandoverRecord } from '../../domain/records';
import { SPACING } from '../../theme/metrics';

interface RecordRowProps {
  record: HandoverRecord;
  /** False where the screen already names the carrier. */
  hasSubject: boolean;
}

export const RecordRow = memo(function RecordRow({
  record,
  hasSubject,
}: RecordRowProps): ReactElement {
  const navigation = useNavigation();
  const time = formatDateTime(record.recordedAt);
  const summary = summariseAnswers(record);

  return (
    <RowContainer onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}>
      <RowText
        title={hasSubject ? getSubjectTitle(record) : time}
        subtitle={hasSubject ? time : undefined}
      >
        <Column gap="xs" style={styles.status}>
          <ToneChipList chips={listRecordChips(record)} />
          {summary !== '' && (
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          )}
        </Column>
      </RowText>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </RowContainer>
  );
});

const styles = StyleSheet.create({
  status: { marginTop: SPACING.xs },
});
