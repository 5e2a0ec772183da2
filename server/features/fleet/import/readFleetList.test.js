import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { VESSEL_TYPES } from '#domain/vessels.js';
import { readFleetList } from './readFleetList.js';
import { vesselTypeOf } from './vesselTypeOf.js';

const SHIPS = [
  { name: 'Polar Tern', imo: '9074729', type: 'bulk_carrier', flag: 'NO', dwt: 193049, problems: [] },
  { name: 'Grey Petrel', imo: '1234567', type: 'gas_carrier', flag: 'MH', dwt: 6404, problems: [] },
];
const read = (content) => readFleetList(Buffer.from(content));

test.each([
  'IMO NUMBER,Vessel Name,Ship Type,Gross Tons,Deadweight Tons,Flag\n9074729,Polar Tern,Dry Bulk,"99,000","193,049",Norway\n1234567,Grey Petrel,LPG Tanker,5000,6404,Marshall Islands',
  'Fleet list\nEx name;Name;IMO class;IMO No.;Engine type;Type;Flag State;DWT (mt)\nOld;Polar Tern;2;IMO 9074729;MAN;Capesize;Norway (NIS);193.049\n;Grey Petrel;2;1234567.0;MAN;VLGC;MHL;6.403,8 mt',
  'Polar Tern\t9074729\tBulker\tNO\t193 049\nGrey Petrel\t1234567\tLNG carrier\tMajuro, Marshall Is.\t6404',
])('%j gives both ships', async (text) => expect((await read(text)).rows).toMatchObject(SHIPS));

test('titles, group headings and totals on a later sheet are listed as skipped', async () => {
  const data = [
    ['Fleet report', null, 'Total ships', 2],
    ['Vessel', 'IMO', 'Type', 'Flag', 'Summer DWT'],
    ['Bulk carriers'],
    ...SHIPS.map(({ name, imo, type, flag, dwt }) => [name, Number(imo), type, flag, dwt]),
    ['Total', 2, null, null, 199453],
  ];
  const { rows, skipped } = await read(
    await writeExcelFile([
      { sheet: 'Notes', data: [['See next']] },
      { sheet: 'Ships', data },
    ]).toBuffer(),
  );
  expect(rows).toMatchObject(SHIPS);
  expect(skipped.map(({ row }) => row)).toEqual([1, 2, 3, 6]);
});

test('each missing or wrong value is a problem on its field', async () => {
  const { rows } = await read(
    'Name,IMO,Type,Flag,DWT\nA,9074728,Panamax,Atlantis,big\nB,9074729,Tug,,300\n,9074729,Tug,PA,300\nHull 12,TBA,Tug,PA,300',
  );
  expect(rows.map(({ problems }) => problems.map(({ field }) => field))).toEqual([
    ['imo', 'type', 'flag', 'dwt'],
    ['flag'],
    ['name', 'imo'],
    ['imo'],
  ]);
  expect(rows[2].problems[1].message).toBe('Row 3 has the same IMO number.');
});

test.each([
  ...VESSEL_TYPES.map((type) => [type, type]),
  ['Containership', 'container'],
  ['Vehicles Carrier', 'ro_ro'],
  ['Ro-Ro/Passenger Ship', 'passenger'],
  ['Oil/Chemical', 'tanker'],
  ['Anchor Handling Tug Supply', 'offshore'],
  ['Break bulk', 'general_cargo'],
])('%j is the type %s', (text, type) => expect(vesselTypeOf(text)).toBe(type));
