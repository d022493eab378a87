import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useSavedRows } from '../../redux/saved/hooks';
import { NoSavedCarriers } from './NoSavedCarriers';
import { SavedList } from './SavedList';
import { SavedTitle } from './SavedTitle';
import { UnreadableSaves } from './UnreadableSaves';

export function SavedScreen(): ReactElement {
  const rows = useSavedRows();

  return (
    <Screen hasTopInset>
      {rows.length > 0 ? (
        <SavedList rows={rows} />
      ) : (
        <ScrollContent>
          <SavedTitle rows={rows} />
          <UnreadableSaves />
          <NoSavedCarriers />
        </ScrollContent>
      )}
    </Screen>
  );
}
