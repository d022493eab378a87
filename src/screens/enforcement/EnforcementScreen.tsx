import type { ReactElement } from 'react';

import type { CheckSnapshot, EnforcementAction } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Footnote } from '../../components/Footnote';
import { PageHeading } from '../../components/PageHeading';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import {
  ENFORCEMENT_COVERAGE,
  isLinkedAction,
  POSSIBLE_MATCH_EXPLANATION,
  summariseActions,
} from '../../domain/enforcement';
import {
  describeSourceDate,
  ENVIRONMENT_AGENCY_ATTRIBUTION,
  SOURCE_DETAILS,
} from '../../domain/sources';
import { joinParts } from '../../domain/text';
import type { RootScreenProps } from '../../navigation/types';
import { useToday } from '../../redux/session/hooks';
import { SnapshotScreen } from '../result/SnapshotScreen';
import { ActionCard } from './ActionCard';

export function EnforcementScreen({ route }: RootScreenProps<'Enforcement'>): ReactElement {
  const today = useToday();

  function renderAction(action: EnforcementAction): ReactElement {
    return <ActionCard key={action.id} action={action} today={today} />;
  }

  function renderContent({
    carrier,
    enforcement,
    enforcementSourceDate,
  }: CheckSnapshot): ReactElement {
    const linkedActions = enforcement.filter(isLinkedAction);
    const possibleMatches = enforcement.filter((action) => !isLinkedAction(action));

    return (
      <ScrollContent>
        <PageHeading title={carrier.name}>
          <AppText variant="bodyStrong">
            {linkedActions.length > 0
              ? summariseActions(linkedActions)
              : 'No action is linked to this carrier'}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {joinParts([
              SOURCE_DETAILS.enforcement.publisher,
              enforcementSourceDate && describeSourceDate(enforcementSourceDate),
            ])}
          </AppText>
        </PageHeading>
        {linkedActions.map(renderAction)}
        {possibleMatches.length > 0 && (
          <>
            <SectionHeader title="Possible matches" />
            <Banner
              message={`${POSSIBLE_MATCH_EXPLANATION} It does not count against this carrier.`}
            />
            {possibleMatches.map(renderAction)}
          </>
        )}
        <Footnote>{ENFORCEMENT_COVERAGE}</Footnote>
        <Footnote>{ENVIRONMENT_AGENCY_ATTRIBUTION}.</Footnote>
      </ScrollContent>
    );
  }

  return <SnapshotScreen carrierId={route.params.carrierId} renderContent={renderContent} />;
}
