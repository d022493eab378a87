import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../domain/tone';
import { RADIUS, SPACING } from '../theme/metrics';
import { TONE_STYLES } from '../theme/tones';
import { useColors } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

/** A notice within a screen's content. */
export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const toneStyle = TONE_STYLES[tone];
  const defaultIcon = tone === 'neutral' ? 'information-circle' : toneStyle.icon;

  return (
    <View style={[styles.banner, { backgroundColor: colors[toneStyle.tint] }]}>
      <Icon name={icon ?? defaultIcon} color={toneStyle.color} />
      <View style={styles.content}>
        <Column accessible aria-live="polite" gap="xxs" style={styles.text}>
          {title !== undefined && <AppText variant="smallStrong">{title}</AppText>}
          <AppText variant="small">{message}</AppText>
        </Column>
        {action && <Button variant="plain" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  // The action sits beside the text, and wraps beneath it when the text would be too narrow.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 210 },
  action: { marginLeft: -SPACING.sm, marginVertical: -SPACING.sm },
});
