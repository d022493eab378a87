import type { ReactElement } from 'react';

import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';

export function DiscoverScreen(): ReactElement {
  return (
    <Screen hasTopInset>
      <ScrollContent>
        <LargeTitle title="Discover" />
      </ScrollContent>
    </Screen>
  );
}
