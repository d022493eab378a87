import type { ReactElement } from 'react';

import { RootStack } from '../RootStack';

/** Alerts, Pro, the PDF of a check and the pages of Settings. */
export function renderAccountScreens(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}
