import { describe, expect, it } from 'vitest';
import { countryName, findCountry, isCountryCode, searchCountries } from './countries.js';

describe('searchCountries', () => {
  it.each([
    ['nor', 'NO'],
    ['uae', 'AE'],
    ['U.A.E.', 'AE'],
    ['turkey', 'TR'],
    ['turkiye', 'TR'],
    ['korea', 'KR'],
    ['cote', 'CI'],
    ['Côte d’Ivoire', 'CI'],
    ['uk', 'GB'],
    ['usa', 'US'],
    ['holland', 'NL'],
    ['marshall', 'MH'],
    ['st vincent', 'VC'],
    ['niger', 'NE'],
    ['zealand', 'NZ'],
  ])('shows the country meant by "%s" first', (typed, code) => {
    expect(searchCountries(typed)[0].code).toBe(code);
  });

  it('finds every country first by its own name', () => {
    for (const country of searchCountries('')) expect(searchCountries(country.name)[0]).toEqual(country);
  });

  it('lists all countries alphabetically until something is typed', () => {
    expect(searchCountries(' ')).toHaveLength(250);
    expect(searchCountries('')[0]).toEqual({ code: 'AF', name: 'Afghanistan' });
    expect(searchCountries('qqq')).toEqual([]);
  });
});

describe('findCountry', () => {
  it.each([
    ['PANAMA', 'PA'],
    [' liberia ', 'LR'],
    ['mh', 'MH'],
    ['MHL', 'MH'],
    ['Marshall Is.', 'MH'],
    ['Republic of the Marshall Islands', 'MH'],
    ['The Bahamas', 'BS'],
    ['Antigua & Barbuda', 'AG'],
    ['St. Kitts and Nevis', 'KN'],
    ['Norway (NIS)', 'NO'],
    ['Korea, Republic of', 'KR'],
    ['NA', 'NA'],
    ['AND', 'AD'],
    ['IS', 'IS'],
  ])('reads the cell "%s"', (cell, code) => {
    expect(findCountry(cell).code).toBe(code);
  });

  it('reads every name as its own country', () => {
    for (const country of searchCountries('')) expect(findCountry(country.name)).toEqual(country);
  });

  it.each(['', '-', 'Mal', 'Congo', 'Atlantis'])('does not guess at "%s"', (cell) => {
    expect(findCountry(cell)).toBeUndefined();
  });
});

it('knows codes and their names', () => {
  expect(countryName('NO')).toBe('Norway');
  expect(['NO', 'no', 'XX'].map(isCountryCode)).toEqual([true, false, false]);
});
