import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { buildCarriersCsv } from '../../domain/reports/csvReports';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../redux/hooks';
import { useIsPro } from '../../redux/pro/hooks';
import { useSavedRefresh } from '../../redux/saved/hooks';
import { refreshSavedCarriers } from '../../redux/saved/refresh';
import { ProEndedBanner } from '../paywall/ProEndedBanner';
import { useProGate } from '../paywall/useProGate';
import { UnreadableSaves } from '../saved/UnreadableSaves';
import { CsvCard } from './CsvCard';
import { PackSummary } from './PackSummary';
import { RecordsCsvCard } from './RecordsCsvCard';
import { useAuditPackInput } from './useAuditPackInput';

/** Re-checks the saved list when the screen opens, and again when Pro resumes. */
function useRecheck(): { isRechecking: boolean; recheck: () => void } {
  const dispatch = useAppDispatch();
  const isPro = useIsPro();
  const { isRefreshing } = useSavedRefresh();
  const [hasFinished, setHasFinished] = useState(false);

  useEffect(() => {
    void dispatch(refreshSavedCarriers()).then(() => setHasFinished(true));
  }, [dispatch, isPro]);

  return {
    isRechecking: isRefreshing || !hasFinished,
    recheck: () => void dispatch(refreshSavedCarriers()),
  };
}

export function AuditPackScreen({ navigation }: RootScreenProps<'AuditPack'>): ReactElement {
  const input = useAuditPackInput();
  const { isRechecking, recheck } = useRecheck();
  const { runWithPro } = useProGate();

  if (input.savedChecks.length === 0) {
    return (
      <Screen>
        <ScrollContent>
          <UnreadableSaves />
          <EmptyState
            icon="folder-open-outline"
            title="No saved carriers yet"
            message="The pack covers every carrier that you have saved. Import your list to start."
          >
            <Button
              label="Import a list"
              onPress={() => runWithPro('import', () => navigation.replace('ImportList'))}
            />
          </EmptyState>
          <RecordsCsvCard />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollContent>
        <ProEndedBanner />
        <UnreadableSaves />
        <PackSummary isRechecking={isRechecking} onRetry={recheck} />
        <SectionHeader title="Spreadsheets" />
        <CsvCard
          title="Saved carriers"
          description="Signals, source dates and notes. Import it to move your list to a new phone."
          buttonLabel="Share carriers CSV"
          isDisabled={isRechecking}
          buildReport={(exportedAt) => buildCarriersCsv(input, exportedAt)}
        />
        <RecordsCsvCard />
      </ScrollContent>
      <BottomBar>
        <Button
          icon="document-text-outline"
          label="Export PDF"
          isDisabled={isRechecking}
          onPress={() => runWithPro('auditPack', () => navigation.navigate('AuditPackPdf'))}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          A summary, worst first, then every carrier’s signals.
        </AppText>
      </BottomBar>
    </Screen>
  );
}
