import type { Alert, RegisterChange } from '../../src/api/types';
import { describeAlert, describeNotification } from '../../src/domain/alerts';
import { getOfficialRegisterUrl } from '../../src/domain/nations';
import { describeRegisterChange } from '../../src/domain/registerChanges';
import { describeSearchedRegisters, describeSourceDate } from '../../src/domain/sources';
import { buildAlert, buildCarrier, REGISTER_DATES } from '../support/builders';

describe('describeAlert', () => {
  it.each<[Alert['kind'], Alert['facts'], string, string]>([
    ['expiry_soon', { expiryDate: '2027-01-31' }, 'warning', 'Registration expiring'],
    ['lapsed', { expiryDate: '2027-01-10' }, 'danger', 'Registration lapsed'],
    ['renewed', { expiryDate: '2030-01-10' }, 'success', 'Registration renewed'],
    ['removed', { lastSeenDate: '2027-01-03' }, 'danger', 'No longer on the register'],
    ['removed', { isRevoked: true }, 'danger', 'Registration revoked'],
    ['company_dissolved', {}, 'danger', 'Company dissolved'],
    ['company_at_risk', { companyState: 'liquidation' }, 'warning', 'Company in liquidation'],
    ['company_at_risk', { companyState: 'active' }, 'warning', 'Company may be struck off'],
    ['new_enforcement', { enforcementType: 'court_case' }, 'danger', 'New court case'],
    ['new_enforcement', {}, 'warning', 'New enforcement action'],
  ])('words %s with %j', (kind, facts, tone, title) => {
    expect(describeAlert(buildAlert({ kind, facts }))).toMatchObject({ tone, title });
  });

  it('says that a lapse after the source date may have been renewed', () => {
    const facts = { expiryDate: '2027-01-10', sourceDate: '2027-01-07' };

    expect(describeAlert(buildAlert({ kind: 'lapsed', nation: 'NI', facts }))).toMatchObject({
      title: 'The register shows it expired',
      detail: 'The expiry date was 10 Jan 2027. It may have renewed since 7 Jan 2027.',
    });
  });

  it('shows both names when the dissolved company’s name differs', () => {
    const facts = { companyName: 'OTHER FIRM LTD', companyNameDiffers: true };

    expect(describeAlert(buildAlert({ kind: 'company_dissolved', facts }))).toMatchObject({
      title: 'Linked company dissolved',
      detail: expect.stringMatching(/Marlow Vale Skips Ltd.*OTHER FIRM LTD/),
    });
  });

  it('words several alerts as one notification', () => {
    expect(describeNotification([buildAlert(), buildAlert(), buildAlert()])).toEqual({
      title: '3 alerts about your saved carriers',
      body: 'Marlow Vale Skips Ltd: Registration expiring, and 2 more.',
    });
  });
});

describe('describeRegisterChange', () => {
  it.each<[RegisterChange['kind'], string | null, string | null, string | null]>([
    ['renewed', '2027-01-10', '2030-01-10', 'Expiry moved from 10 Jan 2027 to 10 Jan 2030'],
    ['expiry_changed', '2027-01-10', null, 'From 10 Jan 2027 to no expiry date'],
    ['name_changed', 'Old Ltd', 'New Ltd', 'From Old Ltd to New Ltd'],
    ['tier_changed', 'lower', 'upper', 'From Lower tier to Upper tier'],
    ['activities_changed', 'carrier,dealer', '', 'From Carrier and dealer to Not stated'],
    ['first_seen', null, null, null],
  ])('words %s without codes', (kind, previousValue, newValue, detail) => {
    const change = { id: '1', kind, date: '2027-01-03', previousValue, newValue };

    expect(describeRegisterChange(change, 'ENG').detail).toBe(detail);
  });
});

describe('sources', () => {
  it.each([
    ['published', 'Data as of 8 Jan 2027'],
    ['loaded', 'Data loaded on 8 Jan 2027'],
  ] as const)('words a %s date', (kind, expected) => {
    expect(describeSourceDate({ date: '2027-01-08', kind })).toBe(expected);
  });

  it.each([
    [REGISTER_DATES.sourceDates, 'All four registers searched'],
    [{ ENG: '2027-01-11', WAL: '2027-01-08' }, 'England and Wales searched'],
    [{}, 'No register searched'],
  ])('names only the registers that were searched (%#)', (sourceDates, expected) => {
    expect(describeSearchedRegisters({ ...REGISTER_DATES, sourceDates })).toBe(expected);
  });

  it.each([
    [{}, /\/registration\/CBDU900412$/],
    [{ regStatus: 'removed' }, /\/public-register$/],
    [{ nation: 'WAL' }, /^https:\/\/naturalresources\.wales\//],
  ] as const)('links %j to its official page', (overrides, expected) => {
    expect(getOfficialRegisterUrl(buildCarrier(overrides))).toMatch(expected);
  });
});
