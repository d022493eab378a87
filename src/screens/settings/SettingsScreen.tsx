import type { ReactElement } from 'react';

import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';

export function SettingsScreen(): ReactElement {
  return (
    <Screen hasTopInset>
      <ScrollContent>
        <LargeTitle title="Settings" />
      </ScrollContent>
    </Screen>
  );
}
