import type { ReactElement } from 'react';

import { AppText } from './AppText';

interface RegistrationLineProps {
  regNumber: string;
  /** Follow the number, separated by dots. Null entries are omitted. */
  details: readonly (string | null)[];
}

/** A registration number in monospace, which makes it easy to compare with the paperwork. */
export function RegistrationLine({ regNumber, details }: RegistrationLineProps): ReactElement {
  return (
    <AppText variant="small" color="textSecondary">
      <AppText variant="mono">{regNumber}</AppText>
      {details.map((detail) => (detail === null ? '' : ` · ${detail}`)).join('')}
    </AppText>
  );
}
