import type { Carrier } from '../../api/types';
import { getTierLabel } from '../carriers';
import type { SignalResult } from './types';

const LOWER_TIER_WORDING = {
  detail:
    'Covers a business’s own waste, but never construction or demolition waste. Councils, charities and carriers of only farm, quarry or animal by-product waste may take other people’s.',
  title: 'Lower tier: usually their own waste only',
  nextStep: 'For building waste, or to have your own waste taken, ask for an upper tier number.',
  chipLabel: 'Lower tier',
};

/** Whether Scotland's own-waste class excludes construction waste is unknown, so this omits it. */
const SCOTTISH_LOWER_TIER_WORDING = {
  detail: 'Scotland has no tiers. This class may not cover other people’s waste.',
  title: 'Registered for own waste or as a professional collector',
  nextStep: 'Ask SEPA whether this registration covers your waste.',
  chipLabel: 'Limited registration',
};

export function assessTier({ tier, nation, activities }: Carrier): SignalResult {
  const title = getTierLabel(tier, nation);
  switch (tier) {
    case 'upper':
      return {
        tone: 'success',
        title,
        detail: activities.includes('carrier')
          ? 'May carry other people’s waste'
          : 'Covers other people’s waste',
      };
    case 'lower': {
      const { detail, ...finding } =
        nation === 'SCO' ? SCOTTISH_LOWER_TIER_WORDING : LOWER_TIER_WORDING;
      return {
        tone: 'warning',
        title,
        detail,
        findings: [{ condition: 'lower_tier', tone: 'warning', ...finding }],
      };
    }
    case 'unknown':
      return {
        tone: 'warning',
        title,
        detail: 'The register does not say whose waste it covers',
        findings: [
          {
            condition: 'tier_unknown',
            tone: 'warning',
            title: 'The register does not say whose waste they may carry',
            nextStep: 'Check that the certificate covers other people’s waste.',
            chipLabel: title,
          },
        ],
      };
  }
}
