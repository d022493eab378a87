import type { ReactElement } from 'react';

import type { Nation } from '../../api/types';
import { FilterChips } from '../../components/FilterChips';
import { NATION_DETAILS, NATIONS } from '../../domain/nations';

const OPTIONS = [
  { value: null, label: 'All' },
  ...NATIONS.map((nation) => ({ value: nation, label: NATION_DETAILS[nation].shortName })),
];

interface NationFilterProps {
  nation: Nation | null;
  onChange: (nation: Nation | null) => void;
}

export function NationFilter({ nation, onChange }: NationFilterProps): ReactElement {
  return (
    <FilterChips label="Nation" options={OPTIONS} selectedValue={nation} onSelect={onChange} />
  );
}
