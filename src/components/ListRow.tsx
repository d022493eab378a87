import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowContainer } from './RowContainer';
import { RowText } from './RowText';

/** What a press does: open a screen, leave the app, or act in place. */
const KIND_ICONS = {
  navigation: 'chevron-forward',
  link: 'open-outline',
  action: null,
  destructive: null,
} satisfies Record<string, IconName | null>;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Text or a chip at the end of the row. It moves beneath the title when both do not fit. */
  value?: ReactNode;
  onPress?: () => void;
  kind?: keyof typeof KIND_ICONS;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  onPress,
  kind = 'navigation',
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const trailingIcon = onPress && KIND_ICONS[kind];
  const dangerColor = kind === 'destructive' ? 'danger' : undefined;

  return (
    <RowContainer role={kind === 'link' ? 'link' : 'button'} onPress={onPress}>
      {icon && !hasLargeText && (
        <Icon name={icon} size={22} color={dangerColor ?? 'textSecondary'} />
      )}
      <View style={styles.content}>
        <RowText title={title} subtitle={subtitle} titleColor={dangerColor} />
        {typeof value === 'string' ? (
          <AppText variant="small" color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        ) : (
          value
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={18} color="textSecondary" />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  value: { flexShrink: 1 },
});
