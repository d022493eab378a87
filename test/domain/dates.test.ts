import {
  countDaysBetween,
  formatDateTime,
  formatRelativeDate,
  formatRelativeDateTime,
  getLondonDate,
  getNextLondonMidnight,
} from '../../src/domain/dates';

describe('London time', () => {
  it.each([
    ['before midnight in winter', '2027-01-11T23:59:59Z', '2027-01-11'],
    ['at midnight in winter', '2027-01-12T00:00:00Z', '2027-01-12'],
    ['before midnight in summer', '2027-07-01T22:59:59Z', '2027-07-01'],
    ['at midnight in summer', '2027-07-01T23:00:00Z', '2027-07-02'],
  ])('gives the date %s', (_name, instant, expected) => {
    expect(getLondonDate(instant)).toBe(expected);
  });

  it.each([
    ['a winter day', '2027-01-11T09:41:00Z', '2027-01-12T00:00:00.000Z'],
    ['the 23-hour day', '2027-03-28T00:00:00Z', '2027-03-28T23:00:00.000Z'],
    ['the 25-hour day', '2027-10-30T23:00:00Z', '2027-11-01T00:00:00.000Z'],
  ])('finds the midnight that ends %s', (_name, instant, expected) => {
    expect(getNextLondonMidnight(instant).toISOString()).toBe(expected);
  });

  it.each([
    ['2027-03-28T00:59:00Z', '28 Mar 2027 at 00:59'],
    ['2027-03-28T01:00:00Z', '28 Mar 2027 at 02:00'],
    ['2027-10-31T00:59:00Z', '31 Oct 2027 at 01:59'],
    ['2027-10-31T01:00:00Z', '31 Oct 2027 at 01:00'],
  ])('formats %s across a clock change', (instant, expected) => {
    expect(formatDateTime(instant)).toBe(expected);
  });

  it.each([
    ['2027-03-27', '2027-03-29'],
    ['2027-10-30', '2027-11-01'],
  ])('counts two whole days from %s to %s', (startDate, endDate) => {
    expect(countDaysBetween(startDate, endDate)).toBe(2);
  });
});

describe('relative dates', () => {
  it.each([
    ['2027-01-11', 'Today'],
    ['2027-01-10', 'Yesterday'],
    ['2027-01-09', '9 Jan 2027'],
  ])('formats %s as "%s"', (date, expected) => {
    expect(formatRelativeDate(date, '2027-01-11')).toBe(expected);
  });

  it('places an instant on its London day', () => {
    expect(formatRelativeDateTime('2027-07-01T23:30:00Z', '2027-07-02')).toBe('today at 00:30');
  });
});
