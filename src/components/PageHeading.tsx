import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from './AppText';
import { Column } from './Column';

/** Names the subject of a detail screen. Its children are the lines that identify it. */
export function PageHeading({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="xs">
      <AppText selectable role="heading" variant="title">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
