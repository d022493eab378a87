import type { ReactElement } from 'react';

import type { SourceHealth, SourceId } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { RowText } from '../../components/RowText';
import { Skeleton } from '../../components/Skeleton';
import { ToneChipList } from '../../components/ToneChip';
import { describeSourceDate, SOURCE_DETAILS } from '../../domain/sources';
import { formatCount, joinParts } from '../../domain/text';

function describeDate(health: SourceHealth | undefined): string {
  if (health === undefined) return 'Date unknown';
  const { source, sourceDate, ageDays } = health;
  if (sourceDate === null) {
    return source === 'companies' ? 'Monthly file not loaded' : 'Not loaded, so not searched';
  }
  const age = ageDays !== null && ageDays > 0 && `${formatCount(ageDays, 'day')} ago`;
  return joinParts([describeSourceDate(sourceDate), age]);
}

interface SourceCardProps {
  sourceId: SourceId;
  health: SourceHealth | undefined;
  isLoading: boolean;
}

export function SourceCard({ sourceId, health, isLoading }: SourceCardProps): ReactElement {
  const { name, publisher, updateFrequency, licence } = SOURCE_DETAILS[sourceId];
  const hasUpdateFailed = health?.lastOutcome === 'failed' || health?.lastOutcome === 'rejected';

  return (
    <Card accessible>
      <RowText title={name} subtitle={publisher} />
      <Column gap="xs">
        {isLoading ? (
          <Skeleton width="60%" height={20} />
        ) : (
          <AppText variant="smallStrong">{describeDate(health)}</AppText>
        )}
        {hasUpdateFailed && (
          <ToneChipList chips={[{ tone: 'warning', label: 'Latest update failed' }]} />
        )}
        <AppText variant="small" color="textSecondary">
          {updateFrequency}.{licence !== null && ` Published under the ${licence}.`}
        </AppText>
      </Column>
    </Card>
  );
}
