const HAWSER = '{40|44|45|48|50|52|55|56|60|64|65|68|70|72|75|80|85|88|96}';

export default [
  { name: 'Polypropylene mooring rope', unit: 'coil', description: 'Floating hawser with a covered eye at each end and a certificate. State the breaking load.', aka: ['PP hawser', 'mooring line', 'mooring hawser'], made: [`{8|12}-strand, ${HAWSER} mm × {110|200|220} m`] },
  { name: 'Mixed fibre mooring rope', unit: 'coil', description: 'Polyester and polyolefin hawser that resists heat and chafe. State the line design break force.', aka: ['composite hawser', 'mooring line', 'Euroflex', 'Karat Maxi', 'PP polyester rope'], made: [`{8|12}-strand, ${HAWSER} mm × {200|220|250} m`] },
  { name: 'Nylon mooring rope', unit: 'coil', description: 'Elastic hawser for swell berths and towing, with eyes and certificate.', aka: ['polyamide hawser', 'mooring line', 'towing rope'], made: [`{8-strand|double braid}, ${HAWSER} mm × {200|220} m`] },
  { name: 'Polyester mooring rope', unit: 'coil', description: 'Durable hawser that keeps its strength when wet, with eyes and certificate.', aka: ['polyester hawser', 'mooring line'], made: [`{8-strand|12-strand|double braid}, ${HAWSER} mm × {200|220} m`] },
  { name: 'Nylon monofilament winch rope', unit: 'coil', description: 'Firm six-strand hawser for self-tensioning winches.', aka: ['Atlas rope', 'Atlas hawser'], made: ['6-strand, {40|44|48|52|56|60|62|68|72|78} mm × {200|220} m'] },
  { name: 'HMPE mooring rope', unit: 'coil', description: 'Light low-stretch replacement for mooring wire, used with a tail.', aka: ['Dyneema mooring line', 'UHMWPE hawser', 'AmSteel'], made: ['{12-strand|jacketed}, {22|24|26|28|30|32|34|36|38|40|44|48} mm × {200|220|275} m'] },
  { name: 'Mooring tail', unit: 'piece', description: 'Elastic pennant for a wire or HMPE line. State the tail design break force.', aka: ['rope tail', 'mooring pennant', 'stretcher'], made: ['{nylon|polyester|mixed fibre}, {56|60|64|68|72|80|88|96} mm × {11|22} m'] },
  { name: 'Mooring link', unit: 'piece', description: 'Joins a mooring wire to its fibre tail. State the breaking load.', aka: ['mooring shackle', 'Tonsberg link', 'Mandal shackle'], made: ['{Tonsberg|Mandal} type, size {90|120}'] },
  { name: 'Chafe guard', unit: 'piece', description: 'Wrap-round sleeve that protects a hawser in the fairlead.', aka: ['rope protector', 'chafing sleeve', 'anti chafe gear'], made: ['{polyester|HMPE}, for {24–40|44–64|68–96} mm rope, {1|2|3} m'] },
  { name: 'Rope stopper', unit: 'piece', description: 'Holds a fibre mooring line while it is moved to the bitts.', aka: ['mooring stopper'], made: ['{polyester|polypropylene}, {20|24|28|32} mm × 3 m'] },
  { name: 'Chain stopper', unit: 'piece', description: 'Holds a mooring wire while it is moved to the bitts.', aka: ['wire stopper'], made: ['{10|13|16} mm × {2|3} m'] },
  { name: 'Rat guard', unit: 'piece', description: 'Disc fitted on mooring lines to keep rats ashore.', aka: ['rat shield', 'ratguard'], made: ['{galvanised|aluminium|plastic}, {600|900|1000} mm'] },
  { name: 'Grommet mooring tail', unit: 'piece', description: 'Endless tail with two seized eyes. State the tail design break force.', aka: ['ring tail', 'endless tail'], made: ['{nylon|polyester|mixed fibre}, {48|52|56|60|64|72} mm × {11|22} m'] },
];
