import { useMemo, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { buildCheckReport } from '../../domain/reports/checkReport';
import type { RootScreenProps } from '../../navigation/types';
import { useStoredCheck } from '../../redux/checks/hooks';
import { useLeadDays } from '../../redux/settings/hooks';
import { PdfPreview } from './PdfPreview';

export function CheckPdfScreen({ route, navigation }: RootScreenProps<'PdfPreview'>): ReactElement {
  const { carrierId, query = null } = route.params;
  const check = useStoredCheck(carrierId);
  const leadDays = useLeadDays();
  const input = useMemo(() => check && { ...check, query, leadDays }, [check, query, leadDays]);

  if (input) return <PdfPreview kind="pdf" input={input} buildReport={buildCheckReport} />;
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="document-text-outline"
          tone="neutral"
          title="There’s no check to export yet"
          message="A PDF needs a finished check. Re-check this carrier when you have a connection."
        >
          <Button
            variant="secondary"
            label="Back to the result"
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
