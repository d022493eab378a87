import { FREE_SAVED_LIMIT } from './limits';

/** What the user was doing when the Paywall opened. `upgrade` is a direct request for Pro. */
export type PaywallReason =
  'save' | 'pdf' | 'import' | 'auditPack' | 'discover' | 'recheck' | 'alerts' | 'upgrade';

export const PRO_ENDED_NOTICE = {
  title: 'Pro has ended',
  body: 'Your saved carriers stay, but daily re-checks, alerts and export have stopped.',
};

export const PAYWALL_REASON_MESSAGES: Record<PaywallReason, string> = {
  save: `The free plan saves ${FREE_SAVED_LIMIT} carriers. Pro saves all of yours.`,
  pdf: 'Exporting a dated PDF is part of Pro.',
  import: 'Importing a list of carriers is part of Pro.',
  auditPack: 'The audit pack is part of Pro.',
  discover: 'Discover is part of Pro.',
  recheck: `Re-checking more than ${FREE_SAVED_LIMIT} saved carriers at once is part of Pro.`,
  alerts: 'Alerts are part of Pro.',
  upgrade: 'Pro watches the carriers you rely on.',
};
