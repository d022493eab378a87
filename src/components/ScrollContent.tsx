import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Column } from './Column';
import { useScrollProps, type RefreshOptions } from './useScrollProps';

/** The scrolling body of a `Screen`, with the screen margins and an even gap between children. */
export function ScrollContent({
  children,
  ...refreshOptions
}: PropsWithChildren<RefreshOptions>): ReactElement {
  const scrollProps = useScrollProps(refreshOptions);

  return (
    // Focusable, so that a hardware keyboard can scroll content that has no control.
    <ScrollView tabIndex={0} {...scrollProps}>
      <Column>{children}</Column>
    </ScrollView>
  );
}
