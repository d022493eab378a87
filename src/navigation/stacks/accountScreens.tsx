import type { ReactElement } from 'react';

import { PaywallScreen } from '../../screens/paywall/PaywallScreen';
import { RootStack } from '../RootStack';

/** Alerts, Pro and the pages of Settings. */
export function renderAccountScreens(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ title: 'Kerbcheck Pro', headerShown: false, animation: 'slide_from_bottom' }}
      />
    </RootStack.Group>
  );
}
