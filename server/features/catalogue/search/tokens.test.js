import { describe, expect, it } from 'vitest';
import { tokenise } from './tokens.js';

const meaning = (text) => tokenise(text).map(({ word, size }) => word ?? [size.amount ?? size.number, size.unit]);

describe('tokenise', () => {
  it.each([
    ['M12 × 50', ['M12x50', 'm12 x 50', 'M 12 X 50', 'M12*50', 'M-12x50']],
    ['16 mm', ['16mm', '16MM', 'Ø16 mm', 'dia. 16 mm', '1.6 cm']],
    ['1/2"', ['1/2 inch', '½”', "1/2''", '0.5in']],
    ['1-1/4"', ['1 1/4"', '1.1/4 inch', '1¼"', '1.25"']],
    ['2.5 mm²', ['2,5 mm2', '2.5 sq.mm', '2.50sqmm']],
    ['1500 W', ['1,500 watts', '1.5kW']],
    ['500 ml', ['0.5 ltr', '500cc']],
    ['64 mm × 220 m', ['64MMX220MTR']],
    ['24 V DC', ['24VDC', '24 volt dc']],
    ['DN50', ['dn 50', 'DN-50']],
    ['WD-40', ['wd40', 'WD 40']],
    ['2XL', ['XXL']],
    ['ss', ['S.S.', 's/s']],
    ['galvanised', ['GALVANIZED']],
    ['fibre colour', ['fiber color']],
    ['battery brush knife tomato glass', ['batteries brushes knives tomatoes glasses']],
    ['crème fraîche', ['creme fraiche']],
  ])('reads %s however it is written', (clean, others) => {
    for (const other of others) expect(meaning(other), other).toEqual(meaning(clean));
  });

  it('does not take the start of the next word for a unit', () => {
    expect(meaning('8.8 M12')).toEqual([
      [8.8, undefined],
      [12, 'thread'],
    ]);
    expect(meaning('B52 V-belt')).toEqual(['b', [52, undefined], 'v', 'belt']);
    expect(meaning('5 lamps')).toEqual([[5, undefined], 'lamp']);
  });

  it('marks what a thing is for', () => {
    expect(tokenise('Blade for the hacksaw, steel').map(({ text, isAside }) => [text, isAside])).toEqual([
      ['blade', false],
      ['hacksaw', true],
      ['steel', false],
    ]);
  });
});
