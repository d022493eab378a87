import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { formatOptionalCount, summariseFigures, type Figure } from '../../../domain/statistics';
import { joinParts } from '../../../domain/text';
import { SPACING } from '../../../theme/metrics';

/** A figure's label and count. It is the text alternative of the bar or slice that it labels. */
export function FigureLine({ figure }: { figure: Figure }): ReactElement {
  const { label, detail, count } = figure;

  return (
    <View
      accessible
      role="group"
      aria-label={joinParts([summariseFigures([figure]), detail])}
      style={styles.line}
    >
      <AppText variant="small" style={styles.label}>
        {label}
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">{`  ${detail}`}</AppText>
        )}
      </AppText>
      <AppText variant="smallStrong" color={count === null ? 'textSecondary' : 'text'}>
        {formatOptionalCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
});
