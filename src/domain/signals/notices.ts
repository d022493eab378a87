import type { Carrier } from '../../api/types';
import { NATION_DETAILS } from '../nations';

export function listNotices(carrier: Carrier): string[] {
  const { nation } = carrier;
  const { name, isPeriodic } = NATION_DETAILS[nation];
  const notices: string[] = [];
  if (isPeriodic) {
    notices.push(`Data for ${name} comes from periodic files and may lag by a few days.`);
  }
  if (nation === 'NI') {
    notices.push('A Northern Ireland registration does not cover England, Scotland or Wales.');
  }
  if (carrier.id.startsWith('SCO-PCT')) {
    notices.push(
      'Scotland is ending professional collector registrations, so this one may expire earlier than its certificate says. Ask for their new registration number.',
    );
  }
  return notices;
}
