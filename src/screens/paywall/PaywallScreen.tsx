import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import { PaywallContent } from './PaywallContent';

export function PaywallScreen({ route, navigation }: RootScreenProps<'Paywall'>): ReactElement {
  return <PaywallContent reason={route.params.reason} onClose={() => navigation.goBack()} />;
}
