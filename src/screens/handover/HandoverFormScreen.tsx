import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { showToast } from '../../components/AppToast';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { BLANK_ANSWERS, cleanAnswers } from '../../domain/handover';
import type { HandoverDetails } from '../../domain/records';
import { navigationRef } from '../../navigation/navigationRef';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { addRecord } from '../../redux/records/thunks';
import { useServices } from '../../services/ServicesContext';
import { AnswerFields } from './AnswerFields';
import { SubjectSummary } from './SubjectSummary';

type Subject = HandoverDetails['subject'];

/** Result's refresh can finish while the form is open. */
function useLatestSubject(subject: Subject): Subject {
  const check = useAppSelector((state) =>
    subject.kind === 'carrier' ? state.checks[subject.carrier.id] : undefined,
  );
  return check ? { kind: 'carrier', ...check } : subject;
}

export function HandoverFormScreen({ route }: RootScreenProps<'HandoverForm'>): ReactElement {
  const { query } = route.params;
  const subject = useLatestSubject(route.params.subject);
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [answers, setAnswers] = useState(BLANK_ANSWERS);
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed' | 'saved'>('editing');
  const cleanedAnswers = cleanAnswers(answers);

  async function saveRecord(): Promise<void> {
    Keyboard.dismiss();
    setStatus('saving');
    const record = await dispatch(addRecord({ ...cleanedAnswers, subject, query }));
    setStatus(record ? 'saved' : 'failed');
    if (record === null) return;
    haptics.playSuccess();
    showToast({
      type: 'success',
      message: 'Handover recorded',
      action: {
        label: 'View',
        onPress: () => navigationRef.navigate('RecordDetail', { recordId: record.id }),
      },
    });
  }

  return (
    <Screen>
      <ScrollContent>
        <SubjectSummary subject={subject} query={query} />
        <SectionHeader title="At the handover" trailing="All optional" />
        <AnswerFields
          answers={answers}
          onChange={(change) => setAnswers((previous) => ({ ...previous, ...change }))}
        />
        <Footnote>
          The record stays on this phone, with the time and what the registers say now. It can’t be
          changed later.
        </Footnote>
      </ScrollContent>
      <BottomBar>
        {status === 'failed' && (
          <Banner
            icon="alert-circle"
            message="The record wasn’t saved. What you entered is still here."
          />
        )}
        <Button
          label="Save record"
          isLoading={status === 'saving' || status === 'saved'}
          onPress={() => void saveRecord()}
        />
      </BottomBar>
      <DiscardGuard
        hasChanges={Object.values(cleanedAnswers).some((answer) => answer !== null)}
        isSaved={status === 'saved'}
        title="Discard this record?"
        message="What you entered has not been saved."
      />
    </Screen>
  );
}
