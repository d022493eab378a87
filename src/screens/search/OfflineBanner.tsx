import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { FAILURE_CONTENT } from '../../components/RequestFailure';

export function OfflineBanner(): ReactElement {
  const { icon, title } = FAILURE_CONTENT.offline;

  return (
    <Banner
      icon={icon}
      title={title}
      message="You can still open your history. New searches need a connection."
    />
  );
}
