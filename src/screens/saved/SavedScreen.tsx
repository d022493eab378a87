import type { ReactElement } from 'react';

import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';

export function SavedScreen(): ReactElement {
  return (
    <Screen hasTopInset>
      <ScrollContent>
        <LargeTitle title="Saved" />
      </ScrollContent>
    </Screen>
  );
}
