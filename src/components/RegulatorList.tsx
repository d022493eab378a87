import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Nation } from '../api/types';
import { NATION_DETAILS } from '../domain/nations';
import { SPACING } from '../theme/metrics';
import { useHasLargeText } from '../theme/useTheme';
import { AppText } from './AppText';
import { Column } from './Column';
import { GroupedList } from './GroupedList';
import { IconButton } from './IconButton';
import { callNumber, openWebPage } from './externalLinks';
import { RowContainer } from './RowContainer';

interface RegulatorListProps {
  nations: readonly Nation[];
  /** Replaces the regulator’s name beneath the nation. */
  renderStatus?: (nation: Nation) => ReactNode;
}

/** Each nation's regulator, with buttons to call it and to open its own register. */
export function RegulatorList({ nations, renderStatus }: RegulatorListProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <GroupedList>
      {nations.map((nation) => {
        const { name, regulator, regulatorInSentence, phone, registerUrl } = NATION_DETAILS[nation];
        return (
          <RowContainer key={nation}>
            <View style={[styles.content, hasLargeText && styles.stackedContent]}>
              <Column accessible gap="xxs" style={styles.text}>
                <AppText variant="bodyStrong">{name}</AppText>
                {renderStatus?.(nation) ?? (
                  <AppText variant="small" color="textSecondary">
                    {regulator}
                  </AppText>
                )}
              </Column>
              <View style={styles.buttons}>
                {phone !== null && (
                  <IconButton
                    icon="call-outline"
                    color="accent"
                    label={`Call ${regulatorInSentence}`}
                    onPress={() => callNumber(phone)}
                  />
                )}
                <IconButton
                  icon="open-outline"
                  color="accent"
                  label={`Open the official register for ${name}`}
                  onPress={() => openWebPage(registerUrl)}
                />
              </View>
            </View>
          </RowContainer>
        );
      })}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
});
