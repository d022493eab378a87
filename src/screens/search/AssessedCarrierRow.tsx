import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { Carrier } from '../../api/types';
import { CarrierRow } from '../../components/CarrierRow';
import type { RegisterDates } from '../../domain/sources';
import { useAssessment } from '../../redux/checks/hooks';

interface AssessedCarrierRowProps {
  carrier: Carrier;
  /** From the response that held `carrier`. */
  dates?: RegisterDates;
  query?: string;
  footer?: string;
}

/** A carrier with the chips that its Result would show. It opens that Result. */
export const AssessedCarrierRow = memo(function AssessedCarrierRow({
  carrier,
  dates,
  query,
  footer,
}: AssessedCarrierRowProps): ReactElement {
  const navigation = useNavigation();
  const { chips } = useAssessment(carrier, dates);

  function openResult(): void {
    Keyboard.dismiss();
    navigation.navigate('Result', { carrierId: carrier.id, carrier, query });
  }

  return <CarrierRow carrier={carrier} chips={chips} footer={footer} onPress={openResult} />;
});
