import type { ReactElement } from 'react';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import type { HandoverRecord } from '../../domain/records';
import type { RootScreenProps } from '../../navigation/types';
import { useProGate } from '../paywall/useProGate';
import { RecordContent } from './RecordContent';
import { RecordScreen } from './RecordScreen';

export function RecordDetailScreen({
  route,
  navigation,
}: RootScreenProps<'RecordDetail'>): ReactElement {
  const { recordId } = route.params;
  const { runWithPro } = useProGate();

  function renderScreen(record: HandoverRecord): ReactElement {
    const { subject } = record;
    return (
      <Screen>
        <RecordContent record={record} />
        <BottomBar>
          <ButtonRow>
            {subject.kind === 'carrier' && (
              <Button
                variant="secondary"
                label="Check today"
                onPress={() => navigation.navigate('Result', { carrierId: subject.carrier.id })}
              />
            )}
            <Button
              icon="document-text-outline"
              label="Export PDF"
              onPress={() =>
                runWithPro('pdf', () => navigation.navigate('RecordPdf', { recordId }))
              }
            />
          </ButtonRow>
        </BottomBar>
      </Screen>
    );
  }

  return <RecordScreen recordId={recordId} renderScreen={renderScreen} />;
}
