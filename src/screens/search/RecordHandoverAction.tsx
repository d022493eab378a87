import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Nation, SearchPage } from '../../api/types';
import { Button } from '../../components/Button';

interface RecordHandoverActionProps {
  query: string;
  /** Null when every nation was searched. */
  nation: Nation | null;
  /** The response that had no results. */
  page: SearchPage;
}

export function RecordHandoverAction({
  query,
  nation,
  page: { sourceDates, sourceDateKinds },
}: RecordHandoverActionProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Button
      variant="secondary"
      icon="clipboard-outline"
      label="Record a handover"
      onPress={() =>
        navigation.navigate('HandoverForm', {
          subject: { kind: 'empty_search', nation, sourceDates, sourceDateKinds },
          query,
        })
      }
    />
  );
}
