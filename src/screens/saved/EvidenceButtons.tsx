import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useProGate } from '../paywall/useProGate';

export function EvidenceButtons(): ReactElement {
  const navigation = useNavigation();
  const { runWithPro } = useProGate();

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Handover records"
        onPress={() => navigation.navigate('Records')}
      />
      <Button
        variant="secondary"
        label="Audit pack"
        onPress={() => runWithPro('auditPack', () => navigation.navigate('AuditPack'))}
      />
    </ButtonRow>
  );
}
