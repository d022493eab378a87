import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

/** Small print beneath a card. */
export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.xxs, lineHeight: 18 },
});
