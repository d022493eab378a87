import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../theme/metrics';

/** Smaller than a `Banner`, since it holds for a whole nation and must not displace the signals. */
export function RegisterNotices({ notices }: { notices: readonly string[] }): ReactElement {
  return (
    <View style={styles.container}>
      <Icon name="information-circle" size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {notices.join(' ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
