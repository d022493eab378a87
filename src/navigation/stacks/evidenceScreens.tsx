import type { ReactElement } from 'react';

import { RootStack } from '../RootStack';

/** List import, handover records and the audit pack. */
export function renderEvidenceScreens(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}
