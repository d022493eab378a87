import type { PropsWithChildren, ReactElement } from 'react';

import { useHasLargeText } from '../theme/useTheme';
import { AppText } from './AppText';
import { Column } from './Column';

/** A longer name at full size would push the headline off a small screen. */
const MAX_LARGE_TITLE_LENGTH = 44;

/** Names the subject of a detail screen. Its children are the lines that identify it. */
export function PageHeading({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <Column gap="xxs">
      <AppText
        selectable
        role="heading"
        variant={hasLargeText || title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
      >
        {title}
      </AppText>
      {children}
    </Column>
  );
}
