import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useSavedRows } from '../../redux/saved/hooks';
import type { SavedRow } from '../../redux/saved/selectors';
import { NoSavedCarriers } from './NoSavedCarriers';
import { SavedList } from './SavedList';
import { SavedTitle } from './SavedTitle';
import { UnreadableSaves } from './UnreadableSaves';

/** A hidden FlashList can measure its rows as empty and mount them all, so updates wait for focus. */
function useRowsAtLastFocus(): SavedRow[] {
  const rows = useSavedRows();
  const isFocused = useIsFocused();
  const [shownRows, setShownRows] = useState(rows);
  if (isFocused && shownRows !== rows) setShownRows(rows);
  return shownRows;
}

export function SavedScreen(): ReactElement {
  const rows = useRowsAtLastFocus();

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
