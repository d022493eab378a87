import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { RowText } from '../../../components/RowText';
import { SectionHeader } from '../../../components/SectionHeader';
import { NO_DATA } from '../../../domain/statistics';
import { SPACING } from '../../../theme/metrics';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  /** The date of the figures, or a legend. */
  trailing?: ReactNode;
}

export function ChartCard({ title, trailing, children }: ChartCardProps): ReactElement {
  return (
    <Card>
      <Column style={styles.header}>
        <SectionHeader title={title} trailing={trailing} />
      </Column>
      {children}
    </Card>
  );
}

export function NoData({ reason }: { reason: string }): ReactElement {
  return <RowText title={NO_DATA} titleColor="textSecondary" subtitle={reason} />;
}

const styles = StyleSheet.create({
  // Cancels the section header's own padding, since the card has padding too.
  header: { marginTop: -SPACING.sm, marginHorizontal: -SPACING.xxs },
});
