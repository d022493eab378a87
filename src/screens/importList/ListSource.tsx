import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { RowText } from '../../components/RowText';
import { ScrollContent } from '../../components/ScrollContent';
import { SlowNotice } from '../../components/SlowNotice';
import { TextField } from '../../components/TextField';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '../../domain/limits';
import { formatNumber } from '../../domain/text';
import type { ListMatch } from './useListMatch';

interface ListSourceProps {
  match: ListMatch;
  text: string;
  onChangeText: (text: string) => void;
}

export function ListSource({ match, text, onChangeText }: ListSourceProps): ReactElement {
  const { pendingSource, problem } = match;
  const hasText = text.trim() !== '';

  function matchText(): void {
    Keyboard.dismiss();
    match.matchText(text);
  }

  return (
    <>
      <ScrollContent>
        <AppText color="textSecondary">
          Check all your contractors at once, in all four nations. You choose which to save.
        </AppText>
        <Card>
          <RowText
            title="From a spreadsheet"
            subtitle="CSV or Excel (.xlsx), with your own headings or none. Each row needs a name or a registration number."
          />
          <Button
            variant={hasText ? 'secondary' : 'primary'}
            icon="folder-open-outline"
            label="Choose a file"
            isLoading={pendingSource === 'file'}
            isDisabled={pendingSource === 'text'}
            onPress={match.matchFile}
          />
          {pendingSource === 'file' && <SlowNotice />}
        </Card>
        <TextField
          multiline
          label="Or paste a list"
          placeholder="Example Skips Ltd, CBDU000000"
          hint="One carrier on each line: a name, a number or both."
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={onChangeText}
        />
        <Footnote>
          Up to {formatNumber(MAX_IMPORT_ROW_COUNT)} rows and {MAX_IMPORT_MEGABYTES} MB. The list is
          sent to Kerbcheck to be matched, and is not stored there.
        </Footnote>
      </ScrollContent>
      {(hasText || problem !== null) && (
        <BottomBar>
          {pendingSource === 'text' && <SlowNotice />}
          {problem && (
            <Banner
              icon="alert-circle"
              title={problem.title}
              message={problem.message}
              action={problem.retry && { label: 'Retry', onPress: problem.retry }}
            />
          )}
          {hasText && (
            <Button
              label="Check pasted list"
              isLoading={pendingSource === 'text'}
              isDisabled={pendingSource === 'file'}
              onPress={matchText}
            />
          )}
        </BottomBar>
      )}
    </>
  );
}
