import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Skeleton } from '../../components/Skeleton';
import { SPACING } from '../../theme/metrics';

const SIGNAL_COUNT = 5;

export function ResultSkeleton(): ReactElement {
  return (
    <Column accessible role="progressbar" aria-label="Checking the carrier" gap="sm">
      <Skeleton width="75%" height={28} />
      <Skeleton width="60%" height={14} />
      <Skeleton width="85%" height={14} />
      <Card style={styles.headline}>
        <Skeleton width="70%" height={20} />
        <Skeleton height={32} />
      </Card>
      {Array.from({ length: SIGNAL_COUNT }, (_, index) => (
        <Card key={index} style={styles.signal}>
          <Skeleton width={40} height={40} />
          <Column gap="sm" style={styles.signalText}>
            <Skeleton width="30%" height={12} />
            <Skeleton width="65%" />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { marginVertical: SPACING.xs },
  signal: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  signalText: { flex: 1 },
});
