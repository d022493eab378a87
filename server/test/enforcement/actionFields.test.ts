import { describe, expect, it } from 'vitest';
import {
  extractPostcode,
  parseActionType,
  parseFinePence,
} from '../../src/enforcement/actionFields.ts';

describe('parseActionType', () => {
  it.each([
    ['Court Case', 'court_case'],
    ['FORMAL CAUTION', 'caution'],
    ['Enforcement Notice', 'notice'],
    ['', 'unknown'],
    ['No prosecution', 'unknown'],
    ['Civil sanction', 'unknown'],
  ])('reads %j as %s', (label, expected) => {
    expect(parseActionType(label)).toBe(expected);
  });
});

describe('extractPostcode', () => {
  it.each([
    ['1 Mill Lane, Leeds, LS10 2RU', 'LS10 2RU'],
    ['1 Mill Lane Leeds ls102ru.', 'LS10 2RU'],
    ['1 Strand, London WC2N 5EH, United Kingdom', 'WC2N 5EH'],
    ['Unit B1 2nd Floor, Leeds', null],
    ['Mill Lane, Leeds, LS10', null],
    ['', null],
  ])('reads %j as %s', (address, expected) => {
    expect(extractPostcode(address)).toBe(expected);
  });
});

describe('parseFinePence', () => {
  it.each([
    ['4000', 400_000],
    ['£1,250.50', 125_050],
    ['19.9', 1990],
    ['0', 0],
    ['', null],
    ['N/A', null],
  ])('reads %j as %s', (text, expected) => {
    expect(parseFinePence(text)).toBe(expected);
  });

  it.each(['1.250', '1250,50', '-500', '1e3', '€500', '9'.repeat(20)])('cannot read %j', (text) => {
    expect(parseFinePence(text)).toBe('unreadable');
  });
});
