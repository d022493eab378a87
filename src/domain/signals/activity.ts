import type { Carrier } from '../../api/types';
import { formatActivities } from '../carriers';
import type { SignalResult } from './types';

export function assessActivity({ activities, tier, nation }: Carrier): SignalResult {
  // England exports every lower-tier row as carrier, broker and dealer, whatever the firm does.
  if (tier === 'lower') {
    return {
      tone: 'neutral',
      title: `Not shown for ${nation === 'SCO' ? 'this class' : 'lower tier'}`,
      detail: 'The listed activities do not show what they may do with your waste',
    };
  }
  const title = formatActivities(activities);
  if (activities.includes('carrier')) return { tone: 'success', title };
  if (activities.length === 0) {
    return {
      tone: 'warning',
      title,
      detail: 'The register does not say whether they are a carrier',
      findings: [
        {
          condition: 'activity_unknown',
          tone: 'warning',
          title: 'The register does not say whether they are a carrier',
          nextStep: 'Check that the certificate says “carrier”.',
          chipLabel: 'Activity not stated',
        },
      ],
    };
  }
  return {
    tone: 'warning',
    title: `${title} only`,
    detail: 'Does not cover carrying waste',
    findings: [
      {
        condition: 'not_a_carrier',
        tone: 'warning',
        title: `Registered as a ${title.toLowerCase()}, not a carrier`,
        nextStep: 'Ask who will carry the waste, and check that firm too.',
        chipLabel: 'Not a carrier',
      },
    ],
  };
}
