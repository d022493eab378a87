import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '../domain/assessment';
import { RADIUS, SPACING } from '../theme/metrics';
import { TONE_STYLES } from '../theme/tones';
import { useColors, useHasLargeText } from '../theme/useTheme';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';

export function HeadlineCard({ headline }: Pick<Assessment, 'headline'>): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { color, tint, icon } = TONE_STYLES[headline.tone];

  return (
    <View
      style={[styles.card, hasLargeText && styles.stackedCard, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon} size={28} color={color} />
      <Column gap="xxs" style={styles.text}>
        <AppText role="heading" variant="heading" color={color}>
          {headline.title}
        </AppText>
        <AppText variant="small">{headline.nextStep}</AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  stackedCard: { flexDirection: 'column', gap: SPACING.xs },
  text: { flexShrink: 1, paddingTop: SPACING.xxs },
});
