import { useState, type ReactElement } from 'react';

import { DiscardGuard } from '../../components/DiscardGuard';
import { Screen } from '../../components/Screen';
import { ImportReview } from './ImportReview';
import { ListSource } from './ListSource';
import { useListMatch } from './useListMatch';

export function ImportListScreen(): ReactElement {
  const match = useListMatch();
  const [text, setText] = useState('');
  const [isSaved, setIsSaved] = useState(false);

  return (
    <Screen>
      {match.result ? (
        <ImportReview
          result={match.result}
          onChangeList={match.reset}
          onSaved={() => setIsSaved(true)}
        />
      ) : (
        <ListSource match={match} text={text} onChangeText={setText} />
      )}
      <DiscardGuard
        hasChanges={match.result !== undefined || text.trim() !== ''}
        isSaved={isSaved}
        title="Discard this import?"
        message="Nothing from this list has been saved."
      />
    </Screen>
  );
}
