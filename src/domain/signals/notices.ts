import type { Carrier } from '../../api/types';
import { formatDate } from '../dates';
import { NATION_DETAILS } from '../nations';
import { isProfessionalCollector, PROFESSIONAL_COLLECTOR_END_DATE } from '../registration';

export function listNotices(carrier: Carrier, today: string): string[] {
  const { nation } = carrier;
  const { name, isPeriodic } = NATION_DETAILS[nation];
  const notices: string[] = [];
  if (isPeriodic) {
    notices.push(`Data for ${name} comes from periodic files and may lag by a few days.`);
  }
  if (nation === 'NI') {
    notices.push('A Northern Ireland registration does not cover England, Scotland or Wales.');
  }
  if (isProfessionalCollector(carrier)) {
    const verb = today > PROFESSIONAL_COLLECTOR_END_DATE ? 'ended' : 'end';
    notices.push(
      `Professional collector registrations ${verb} on ${formatDate(PROFESSIONAL_COLLECTOR_END_DATE)}.`,
    );
  }
  return notices;
}
