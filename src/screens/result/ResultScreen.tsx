import { useLayoutEffect, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { useCarrierCheck } from '../../redux/checks/hooks';
import { RecheckButton } from './RecheckButton';
import { ResultActions } from './ResultActions';
import { ResultContent } from './ResultContent';
import { UnknownCarrier } from './UnknownCarrier';

export function ResultScreen({ route, navigation }: RootScreenProps<'Result'>): ReactElement {
  const { carrierId, carrier: row, query } = route.params;
  const check = useCarrierCheck(carrierId, row);
  const { carrier, assessment, isRefreshing, recheck } = check;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <RecheckButton isRefreshing={isRefreshing} onPress={recheck} />,
    });
  }, [navigation, isRefreshing, recheck]);

  return (
    <Screen key={carrierId}>
      {carrier && assessment ? (
        <>
          <ResultContent check={{ ...check, carrier, assessment }} query={query} />
          <ResultActions carrier={carrier} query={query} />
        </>
      ) : (
        <UnknownCarrier check={check} />
      )}
    </Screen>
  );
}
