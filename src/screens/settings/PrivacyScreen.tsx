import type { ReactElement } from 'react';

import { GroupedList } from '../../components/GroupedList';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { LegalLinks } from '../paywall/LegalLinks';

const TOPICS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'person-outline',
    title: 'No account',
    subtitle:
      'We never ask for your name, email or location. This install is known only by a random ID.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Kept on this phone',
    subtitle:
      'Your history, notes and handover records, which your phone’s own backup can include. The app never sends them to us.',
  },
  {
    icon: 'server-outline',
    title: 'Kept on our server',
    subtitle:
      'Once you save a carrier or buy Pro: the random ID, your saved carriers, your alerts and their timing, a notification token and the store’s proof of purchase.',
  },
  {
    icon: 'search-outline',
    title: 'Searches and imports',
    subtitle:
      'Searches are sent without the ID and aren’t logged. A list that you import is matched, then discarded.',
  },
  {
    icon: 'time-outline',
    title: 'Recently checked',
    subtitle:
      'Opening a carrier adds it to the list that everyone sees. We keep only the carrier and the time, for 24 hours.',
  },
  {
    icon: 'pulse-outline',
    title: 'Usage and diagnostics',
    subtitle:
      'Daily counts of events such as searches and errors, by platform and app version. They hold no ID, search text or network address. You can turn them off in Settings.',
  },
  {
    icon: 'trash-outline',
    title: 'Deleting your data',
    subtitle: '“Delete my data” in Settings erases it from this phone and from our server.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <GroupedList>
          {TOPICS.map((topic) => (
            <ListRow key={topic.title} {...topic} />
          ))}
        </GroupedList>
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}
