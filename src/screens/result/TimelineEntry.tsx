import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { formatDate } from '../../domain/dates';
import type { ChangeDescription } from '../../domain/registerChanges';
import { RADIUS, SPACING } from '../../theme/metrics';
import { TONE_STYLES } from '../../theme/tones';
import { createThemedStyles, useColors } from '../../theme/useTheme';

interface TimelineEntryProps extends ChangeDescription {
  date: string;
  isLast?: boolean;
}

export function TimelineEntry({
  date,
  tone,
  title,
  detail,
  isLast = false,
}: TimelineEntryProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View accessible style={styles.entry}>
      <View style={styles.axis}>
        <View style={[styles.marker, { borderColor: colors[TONE_STYLES[tone].color] }]} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column gap="xxs" style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="caption" color="textSecondary">
          {formatDate(date)}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== null && (
          <AppText variant="small" color="textSecondary">
            {detail}
          </AppText>
        )}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: { flexDirection: 'row', gap: SPACING.md },
  axis: { alignItems: 'center' },
  marker: { width: 16, height: 16, borderWidth: 4, borderRadius: RADIUS.pill },
  connector: { flex: 1, width: 2, marginVertical: SPACING.xs, backgroundColor: colors.border },
  text: { flex: 1 },
  spacedText: { paddingBottom: SPACING.xl },
}));
