import type { ReactElement } from 'react';

import { AlertsScreen } from '../../screens/alerts/AlertsScreen';
import { PaywallScreen } from '../../screens/paywall/PaywallScreen';
import { NoteScreen } from '../../screens/saved/NoteScreen';
import { DataSourcesScreen } from '../../screens/settings/DataSourcesScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { RootStack } from '../RootStack';

/** Pro, alerts, notes and the pages of Settings. */
export function renderAccountScreens(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ title: 'Kerbcheck Pro', headerShown: false, animation: 'slide_from_bottom' }}
      />
      <RootStack.Screen name="Alerts" component={AlertsScreen} />
      <RootStack.Screen name="Note" component={NoteScreen} />
      <RootStack.Screen
        name="DataSources"
        component={DataSourcesScreen}
        options={{ title: 'Data sources' }}
      />
      <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    </RootStack.Group>
  );
}
