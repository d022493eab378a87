import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { openWebPage } from '../../components/externalLinks';
import { useServices } from '../../services/ServicesContext';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, SPACING } from '../../theme/metrics';

/** Both stores require these beside a subscription offer. A link without a URL is left out. */
export function LegalLinks(): ReactElement | null {
  const { legalUrls } = useServices();
  const links = [
    { label: 'Terms of use', url: legalUrls.terms },
    { label: 'Privacy policy', url: legalUrls.privacyPolicy },
  ].flatMap(({ label, url }) => (url ? { label, url } : []));

  return links.length === 0 ? null : (
    <View style={styles.row}>
      {links.map(({ label, url }) => (
        <Pressable
          key={label}
          role="link"
          onPress={() => openWebPage(url)}
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <AppText variant="small" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xl },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
  pressed: { opacity: PRESSED_OPACITY },
});
