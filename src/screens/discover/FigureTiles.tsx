import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { formatOptionalCount, summariseFigures, type Figure } from '../../domain/statistics';
import { SPACING } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';

/** Headline counts side by side. A tile that does not fit moves to the next line. */
export function FigureTiles({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map((figure) => (
        <Card
          key={figure.label}
          accessible
          role="group"
          aria-label={summariseFigures([figure])}
          style={styles.tile}
        >
          <AppText
            variant={figure.count === null ? 'heading' : 'title'}
            color={figure.count === null ? 'textSecondary' : 'text'}
            style={styles.count}
          >
            {formatOptionalCount(figure.count)}
          </AppText>
          <AppText variant="captionStrong" color="textSecondary">
            {figure.label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

export function FigureTilesSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      {['first', 'second', 'third'].map((key) => (
        <Card key={key} style={[styles.tile, styles.skeletonTile]}>
          <Skeleton width="55%" height={26} />
          <Skeleton width="85%" height={12} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, gap: 0, padding: SPACING.md },
  skeletonTile: { gap: SPACING.sm },
  count: { lineHeight: TEXT_STYLES.title.lineHeight },
});
