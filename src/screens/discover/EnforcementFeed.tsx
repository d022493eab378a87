import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EnforcementAction, SourceDate } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Footnote } from '../../components/Footnote';
import { GroupedList } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowContainer } from '../../components/RowContainer';
import { SectionHeader } from '../../components/SectionHeader';
import { ENFORCEMENT_COVERAGE, isLinkedAction } from '../../domain/enforcement';
import { describeSourceDate } from '../../domain/sources';
import { describeFeedAction, NO_DATA } from '../../domain/statistics';
import { joinParts } from '../../domain/text';

interface EnforcementFeedProps {
  actions: readonly EnforcementAction[];
  /** Null if the enforcement register has never been loaded. */
  sourceDate: SourceDate | null;
}

export function EnforcementFeed({ actions, sourceDate }: EnforcementFeedProps): ReactElement {
  return (
    <>
      <SectionHeader
        title="Latest enforcement"
        trailing={sourceDate && describeSourceDate(sourceDate)}
      />
      <GroupedList>
        {sourceDate === null && (
          <ListRow title={NO_DATA} subtitle="The enforcement register hasn’t been loaded yet." />
        )}
        {sourceDate !== null && actions.length === 0 && (
          <ListRow title="None found" subtitle="The register names no organisations." />
        )}
        {actions.map((action) => (
          <ActionRow key={action.id} action={action} />
        ))}
      </GroupedList>
      <Footnote>Organisations only. {ENFORCEMENT_COVERAGE}</Footnote>
    </>
  );
}

function ActionRow({ action }: { action: EnforcementAction }): ReactElement {
  const navigation = useNavigation();
  const carrierId = isLinkedAction(action) ? action.carrierId : null;
  const openResult =
    carrierId === null ? undefined : () => navigation.navigate('Result', { carrierId });

  return (
    <RowContainer onPress={openResult}>
      <Column accessible={!openResult} gap="xxs" style={styles.text}>
        <AppText variant="bodyStrong">{action.offenderName}</AppText>
        <AppText variant="small">{describeFeedAction(action)}</AppText>
        {action.offence !== '' && (
          <AppText variant="small" color="textSecondary">
            {action.offence}
          </AppText>
        )}
        {/* The address tells the offender from a registered carrier of the same name. */}
        {!openResult && (
          <AppText variant="caption" color="textSecondary">
            {joinParts([action.address, 'Not matched to a registration'])}
          </AppText>
        )}
      </Column>
      {openResult && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
