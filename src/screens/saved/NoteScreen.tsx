import { useState, type ReactElement } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TextField } from '../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../redux/hooks';
import { useSavedCarrier } from '../../redux/saved/hooks';
import { saveNote } from '../../redux/saved/thunks';

const AUTOSAVE_DELAY_MS = 500;

/** Saves while the user types, so no way of leaving the screen loses text. */
export function NoteScreen({ route, navigation }: RootScreenProps<'Note'>): ReactElement {
  const { carrier } = route.params;
  const dispatch = useAppDispatch();
  const saved = useSavedCarrier(carrier.id);
  const [text, setText] = useState(saved?.note ?? '');
  const [hasFailed, setHasFailed] = useState(false);

  async function storeNote(note: string): Promise<boolean> {
    const isStored = await dispatch(saveNote(carrier.id, note));
    setHasFailed(!isStored);
    return isStored;
  }
  const autosave = useDebouncedCallback(storeNote, AUTOSAVE_DELAY_MS, { flushOnExit: true });

  function handleChange(note: string): void {
    setText(note);
    void autosave(note);
  }

  async function handleDone(): Promise<void> {
    autosave.cancel();
    if ((await storeNote(text)) && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <ScrollContent>
        <PageHeading title={carrier.name} />
        <TextField
          autoFocus
          multiline
          hasCounter
          label="Your note"
          placeholder="Site, contact or contract reference"
          hint="Saved on this phone as you type."
          error={hasFailed ? 'Not saved yet. Free up some storage, then tap Done.' : undefined}
          maxLength={MAX_NOTE_LENGTH}
          value={text}
          onChangeText={handleChange}
        />
      </ScrollContent>
      <BottomBar>
        <Button label="Done" onPress={() => void handleDone()} />
      </BottomBar>
    </Screen>
  );
}
