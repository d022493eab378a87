import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../domain/tone';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Column } from './Column';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** Explains why there is no content. Its children are the actions that lead on. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <Column style={styles.explanation}>
        <IconTile icon={icon} tone={tone} size={64} />
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="small" color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  explanation: { alignItems: 'center', paddingHorizontal: SPACING.md },
});
