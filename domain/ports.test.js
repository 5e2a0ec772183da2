import { describe, expect, it } from 'vitest';
import { isCountryCode } from './countries.js';
import { normalisePort, portName, searchPorts } from './ports.js';

const ports = searchPorts('');

describe('the list of ports', () => {
  it('has at least 1,600, each with its own UN/LOCODE and a country', () => {
    expect(ports.length).toBeGreaterThanOrEqual(1600);
    expect(new Set(ports.map(({ code }) => code)).size).toBe(ports.length);
    expect(
      ports.filter(({ code, countryCode }) => !/^[A-Z]{2}[A-Z2-9]{3}$/.test(code) || !isCountryCode(countryCode)),
    ).toEqual([]);
  });

  it('has no name that reads as the code of another port', () => {
    expect(ports.filter(({ code, name }) => ![code, name].includes(normalisePort(name)))).toEqual([]);
  });
});

describe('searchPorts', () => {
  it.each([
    ['sing', 'SGSIN'],
    ['sgsin', 'SGSIN'],
    ['SG SIN', 'SGSIN'],
    ['fujairah', 'AEFJR'],
    ['tuzla', 'TRTUZ'],
    ['flushing', 'NLVLI'],
    ['bombay', 'INBOM'],
    ['aliaga', 'TRALI'],
    ['izmit', 'TRIZT'],
    ['tromso', 'NOTOS'],
    ['Göteborg', 'SEGOT'],
    ['hai phong', 'VNHPH'],
    ['St. Petersburg', 'RULED'],
    ['klang', 'MYPKG'],
    ['cartagena', 'COCTG'],
    ['cartagena, spain', 'ESCAR'],
    ['CNSHA', 'CNSGH'],
  ])('shows the port meant by "%s" first', (typed, code) => {
    expect(searchPorts(typed)[0].code).toBe(code);
  });

  it('gives the code, name and country', () => {
    expect(searchPorts('rotterdam')[0]).toEqual({ code: 'NLRTM', name: 'Rotterdam', countryCode: 'NL' });
  });
});

describe('a stored port', () => {
  it.each([
    [' sgsin ', 'SGSIN', 'Singapore'],
    ['NL RTM', 'NLRTM', 'Rotterdam'],
    ['cnsha', 'CNSGH', 'Shanghai'],
    ['Outer anchorage B', 'Outer anchorage B', 'Outer anchorage B'],
  ])('keeps "%s" as %s and shows %s', (typed, stored, shown) => {
    expect(normalisePort(typed)).toBe(stored);
    expect(portName(stored)).toBe(shown);
  });
});
