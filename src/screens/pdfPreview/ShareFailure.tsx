import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';

export function ShareFailure({ format }: { format: 'PDF' | 'CSV' }): ReactElement {
  return (
    <Banner
      icon="alert-circle"
      title={`Couldn’t share the ${format}`}
      message="Check that this phone has free storage, then try again."
    />
  );
}
