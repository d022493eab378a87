import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import type { Signal } from '../domain/assessment';
import { RADIUS, SPACING } from '../theme/metrics';
import { TONE_STYLES } from '../theme/tones';
import { createThemedStyles, useColors, useHasLargeText } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

const SIGNAL_ICONS: Record<Signal['kind'], IconName> = {
  registration: 'ribbon-outline',
  tier: 'layers-outline',
  activity: 'swap-horizontal-outline',
  enforcement: 'hammer-outline',
  company: 'business-outline',
};

export interface SignalAction {
  icon: IconName;
  hint: string;
  onPress: () => void;
}

interface SignalCardProps {
  signal: Signal;
  /** Shows a spinner in place of the tone's icon. */
  isLoading?: boolean;
  action?: SignalAction;
}

export function SignalCard({ signal, isLoading = false, action }: SignalCardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { color, icon } = TONE_STYLES[signal.tone];
  const isDanger = signal.tone === 'danger';

  const content = (
    <>
      {!hasLargeText && <IconTile icon={SIGNAL_ICONS[signal.kind]} tone={signal.tone} />}
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {signal.label}
        </AppText>
        <View style={styles.titleLine}>
          <View style={[styles.title, isDanger && styles.dangerChip]}>
            <AppText variant="bodyStrong" color={isDanger ? color : 'text'}>
              {signal.title}
            </AppText>
          </View>
          {action && <Icon name={action.icon} size={18} color="accent" />}
        </View>
        {signal.detail !== null && (
          <AppText variant="small" color="textSecondary">
            {signal.detail}
          </AppText>
        )}
      </View>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.neutral} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </>
  );

  if (!action) {
    return (
      <View accessible style={styles.card}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityHint={action.hint}
      onPress={action.onPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 62,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.neutralTint },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
  dangerChip: {
    marginVertical: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.dangerTint,
  },
}));
