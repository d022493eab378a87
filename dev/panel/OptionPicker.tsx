import type { ReactElement } from 'react';

import { AppText } from '../../src/components/AppText';
import { Column } from '../../src/components/Column';
import { FilterChips } from '../../src/components/FilterChips';
import { capitaliseText } from '../../src/domain/text';

interface OptionPickerProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function OptionPicker<Value extends string>({
  values,
  ...selectionProps
}: OptionPickerProps<Value>): ReactElement {
  const options = values.map((value) => ({ value, label: capitaliseText(value) }));

  return (
    <Column gap="xxs">
      <AppText variant="caption" color="textSecondary">
        {selectionProps.label}
      </AppText>
      <FilterChips options={options} {...selectionProps} />
    </Column>
  );
}
