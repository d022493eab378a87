import { useRef, type ComponentProps, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { ANSWER_LABELS, MAX_ANSWER_LENGTHS, type HandoverAnswers } from '../../domain/handover';

const CHECK_FIELDS = ['nameMatches', 'certificateSeen'] as const;

const CHECK_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'Skip' },
];

interface AnswerFieldsProps {
  answers: HandoverAnswers;
  onChange: (change: Partial<HandoverAnswers>) => void;
}

export function AnswerFields({ answers, onChange }: AnswerFieldsProps): ReactElement {
  const destinationRef = useRef<TextInput>(null);
  const jobReferenceRef = useRef<TextInput>(null);

  function getTextProps(field: keyof typeof MAX_ANSWER_LENGTHS): ComponentProps<typeof TextField> {
    return {
      label: ANSWER_LABELS[field],
      value: answers[field] ?? '',
      maxLength: MAX_ANSWER_LENGTHS[field],
      autoComplete: 'off',
      autoCorrect: false,
      onChangeText: (text) => onChange({ [field]: text }),
    };
  }

  return (
    <Column gap="lg">
      {CHECK_FIELDS.map((field) => (
        <Column key={field} gap="xs">
          <AppText variant="smallStrong">{ANSWER_LABELS[field]}</AppText>
          <SegmentedControl
            label={ANSWER_LABELS[field]}
            options={CHECK_OPTIONS}
            selectedValue={answers[field]}
            onSelect={(value) => onChange({ [field]: value })}
          />
        </Column>
      ))}
      <TextField
        {...getTextProps('vehicleRegistration')}
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => destinationRef.current?.focus()}
      />
      <TextField
        {...getTextProps('destination')}
        ref={destinationRef}
        hint="Where they say the waste is going"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => jobReferenceRef.current?.focus()}
      />
      <TextField {...getTextProps('jobReference')} ref={jobReferenceRef} enterKeyHint="done" />
    </Column>
  );
}
