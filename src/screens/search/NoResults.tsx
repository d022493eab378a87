import type { ReactElement } from 'react';

import type { Nation, SearchPage } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RegulatorList } from '../../components/RegulatorList';
import { ToneChip } from '../../components/ToneChip';
import { useAnnouncement } from '../../components/useAnnouncement';
import { NATIONS } from '../../domain/nations';
import { describeSourceDate, EMPTY_SEARCH_MESSAGE, getSourceDate } from '../../domain/sources';
import { RecordHandoverAction } from './RecordHandoverAction';

interface NoResultsProps {
  query: string;
  nation: Nation | null;
  page: SearchPage;
  onClearNation: () => void;
}

export function NoResults({ query, nation, page, onClearNation }: NoResultsProps): ReactElement {
  useAnnouncement(EMPTY_SEARCH_MESSAGE);

  function renderSearchStatus(registerNation: Nation): ReactElement {
    const sourceDate = getSourceDate(page, registerNation);
    return sourceDate ? (
      <AppText variant="caption" color="textSecondary">
        Searched · {describeSourceDate(sourceDate)}
      </AppText>
    ) : (
      <ToneChip tone="warning" label="Not searched" />
    );
  }

  return (
    <EmptyState
      icon="search"
      tone="warning"
      title={EMPTY_SEARCH_MESSAGE}
      message="Call the regulator or open its own register before you hand over waste."
    >
      {nation !== null && <Button label="Search all four nations" onPress={onClearNation} />}
      <RegulatorList nations={NATIONS} renderStatus={renderSearchStatus} />
      <RecordHandoverAction query={query} nation={nation} page={page} />
    </EmptyState>
  );
}
