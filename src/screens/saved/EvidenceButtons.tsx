import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { useProGate } from '../paywall/useProGate';

export function EvidenceButtons(): ReactElement {
  const navigation = useNavigation();
  const { runWithPro } = useProGate();

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Handover records"
        style={styles.button}
        onPress={() => navigation.navigate('Records')}
      />
      <Button
        variant="secondary"
        label="Audit pack"
        style={styles.button}
        onPress={() => runWithPro('auditPack', () => navigation.navigate('AuditPack'))}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  // Compact, so that both fit on one line at 320 points.
  button: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
});
