import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SwitchRow } from '../../components/ChoiceRows';
import { Footnote } from '../../components/Footnote';
import { GroupedList } from '../../components/GroupedList';
import { LargeTitle } from '../../components/LargeTitle';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { INDEPENDENCE_STATEMENT } from '../../domain/sources';
import { useAppDispatch } from '../../redux/hooks';
import { useIsDiagnosticsEnabled } from '../../redux/settings/hooks';
import { diagnosticsToggled } from '../../redux/settings/slice';
import { useServices } from '../../services/ServicesContext';
import { AlertSection } from './AlertSection';
import { DeletionSection } from './DeletionSection';
import { PlanSection } from './PlanSection';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { appInfo } = useServices();
  const isDiagnosticsEnabled = useIsDiagnosticsEnabled();

  return (
    <Screen hasTopInset>
      <ScrollContent>
        <LargeTitle title="Settings" />
        <PlanSection />
        <AlertSection />
        <SectionHeader title="Sources and privacy" />
        <GroupedList>
          <ListRow
            icon="server-outline"
            title="Data sources"
            subtitle="Dates, lag and licences"
            onPress={() => navigation.navigate('DataSources')}
          />
          <ListRow
            icon="lock-closed-outline"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <SwitchRow
            title="Share usage and diagnostics"
            subtitle="Daily counts only, never tied to you or your searches"
            isChecked={isDiagnosticsEnabled}
            onChange={(isEnabled) => dispatch(diagnosticsToggled(isEnabled))}
          />
        </GroupedList>
        <DeletionSection />
        <Footnote>
          {INDEPENDENCE_STATEMENT} Version {appInfo.appVersion}.
        </Footnote>
      </ScrollContent>
    </Screen>
  );
}
