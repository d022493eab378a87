import type { Carrier } from '../../api/types';
import { formatDate } from '../dates';
import { NATION_DETAILS } from '../nations';

const PROFESSIONAL_COLLECTOR_END_DATE = '2027-04-01';

export function listNotices({ id, nation }: Carrier, today: string): string[] {
  const { name, isPeriodic } = NATION_DETAILS[nation];
  const notices: string[] = [];
  if (isPeriodic) {
    notices.push(`Data for ${name} comes from periodic files and may lag by a few days.`);
  }
  if (nation === 'NI') {
    notices.push('A Northern Ireland registration does not cover England, Scotland or Wales.');
  }
  if (id.startsWith('SCO-PCT')) {
    const verb = today > PROFESSIONAL_COLLECTOR_END_DATE ? 'ended' : 'end';
    notices.push(
      `Professional collector registrations ${verb} on ${formatDate(PROFESSIONAL_COLLECTOR_END_DATE)}.`,
    );
  }
  return notices;
}
