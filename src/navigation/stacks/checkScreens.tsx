import type { ReactElement } from 'react';

import { CompanyScreen } from '../../screens/company/CompanyScreen';
import { EnforcementScreen } from '../../screens/enforcement/EnforcementScreen';
import { RegisterHistoryScreen } from '../../screens/result/RegisterHistoryScreen';
import { ResultScreen } from '../../screens/result/ResultScreen';
import { RootStack } from '../RootStack';

/** A carrier's result and its details. */
export function renderCheckScreens(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Result" component={ResultScreen} options={{ headerTitle: '' }} />
      <RootStack.Screen name="Company" component={CompanyScreen} />
      <RootStack.Screen name="Enforcement" component={EnforcementScreen} />
      <RootStack.Screen
        name="RegisterHistory"
        component={RegisterHistoryScreen}
        options={{ title: 'Register history' }}
      />
    </RootStack.Group>
  );
}
