import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandHeader } from '../../components/BrandHeader';
import { BrandMark } from '../../components/BrandMark';
import { Column } from '../../components/Column';
import { Icon, type IconName } from '../../components/Icon';
import { PAYWALL_REASON_MESSAGES, type PaywallReason } from '../../domain/pro';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { LARGE_FONT_SCALE } from '../../theme/typography';

const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'notifications-outline', label: 'Daily re-checks, with alerts' },
  { icon: 'bookmark-outline', label: 'Unlimited saves and list import' },
  { icon: 'document-text-outline', label: 'Dated PDFs and an audit pack' },
  { icon: 'stats-chart-outline', label: 'Register trends in Discover' },
];

export function PaywallHeader({ reason }: { reason: PaywallReason }): ReactElement {
  return (
    <BrandHeader>
      <Column gap="sm">
        <View style={[styles.row, styles.titleRow]}>
          <BrandMark />
          <AppText role="heading" variant="heading" color="onBrand" style={styles.label}>
            Kerbcheck Pro
          </AppText>
        </View>
        <AppText variant="display" color="onBrand" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
          Know before a registration lapses
        </AppText>
        <AppText variant="smallStrong" color="brandYellow">
          {PAYWALL_REASON_MESSAGES[reason]}
        </AppText>
      </Column>
      <Column gap="sm" style={styles.benefits}>
        {BENEFITS.map(({ icon, label }) => (
          <View key={label} style={styles.row}>
            <Icon name={icon} color="brandYellow" />
            <AppText color="onBrand" style={styles.label}>
              {label}
            </AppText>
          </View>
        ))}
      </Column>
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleRow: { minHeight: MIN_TOUCH_SIZE, marginRight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
  benefits: { paddingBottom: SPACING.xs },
});
