import type { ReactElement } from 'react';

import { RootStack } from '../RootStack';

/** A carrier's result and its details. */
export function renderCheckScreens(): ReactElement {
  return <RootStack.Group>{null}</RootStack.Group>;
}
