import type { ReactElement } from 'react';

import type { Nation } from '../api/types';
import { NATIONS } from '../domain/nations';
import { Column } from './Column';
import { RegulatorList } from './RegulatorList';
import { SectionHeader } from './SectionHeader';

/** The way to check a carrier when Kerbcheck cannot. Without `nation` it lists all four. */
export function RegulatorFallback({ nation }: { nation?: Nation | null }): ReactElement {
  return (
    <Column>
      <SectionHeader title="Ask the regulator instead" />
      <RegulatorList nations={nation ? [nation] : NATIONS} />
    </Column>
  );
}
