import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Carrier } from '../../api/types';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { joinParts } from '../../domain/text';
import type { RootParamList } from '../../navigation/types';

interface SuccessorLinkProps {
  successor: Carrier;
  query: string | undefined;
}

export function SuccessorLink({ successor, query }: SuccessorLinkProps): ReactElement {
  const navigation = useNavigation();
  const params: RootParamList['Result'] = { carrierId: successor.id, carrier: successor, query };

  return (
    <GroupedList>
      <ListRow
        icon="return-down-forward"
        title="This company has another registration"
        subtitle={joinParts([successor.regNumber, successor.name])}
        // `navigate` would replace the params of this Result and leave no way back to it.
        onPress={() => navigation.dispatch(StackActions.push('Result', params))}
      />
    </GroupedList>
  );
}
