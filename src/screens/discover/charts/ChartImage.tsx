import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Presents a chart to screen readers as one image, with `label` as its text alternative. */
export function ChartImage({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      <View aria-hidden style={styles.content}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A chart contains a scroll view, which would take the touches that scroll the screen.
  content: { pointerEvents: 'none' },
});
