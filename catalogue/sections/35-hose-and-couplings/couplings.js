const CAM_TYPE = '{type A, adaptor with female thread|type B, coupler with male thread|type C, coupler with hose tail|type D, coupler with female thread|type E, adaptor with hose tail|type F, adaptor with male thread|type DC, dust cap|type DP, dust plug}';
const CAM = '{1/2"|3/4"|1"|1-1/4"|1-1/2"|2"|2-1/2"|3"|4"}';
const END = '{hose tail|male thread|female thread}';
const FIRE = '{40 mm (1-1/2")|50 mm (2")|65 mm (2-1/2")}';
const HYDRAULIC = '{1/4"|3/8"|1/2"|5/8"|3/4"|1"|1-1/4"|1-1/2"}';

export default [
  { name: 'Cam and groove coupling', unit: 'piece', description: 'Lever-locked coupling for transfer hose. State BSP or NPT threads.', aka: ['camlock', 'Kamlok', 'cam lock coupling'], made: [`${CAM_TYPE}, {aluminium|brass|stainless 316}, ${CAM}`, `${CAM_TYPE}, {aluminium|stainless 316}, 6"`, `${CAM_TYPE}, polypropylene, {3/4"|1"|1-1/2"|2"|3"}`] },
  { name: 'Cam and groove gasket', unit: 'piece', description: 'Seal for the female half.', aka: ['camlock gasket', 'camlock seal'], made: [`{nitrile|EPDM|FKM|PTFE envelope}, ${CAM}`] },
  { name: 'Air quick coupler socket', unit: 'piece', description: 'Self-sealing female half for air lines. State the profile.', aka: ['quick connect coupler', 'Nitto Hi Cupla', 'quick coupling female', 'air coupling'], made: [`{steel|brass|stainless 304}, ${END}, {1/4"|3/8"|1/2"|3/4"|1"}`] },
  { name: 'Air quick coupler plug', unit: 'piece', description: 'Male half for air tools and hose. State the profile.', aka: ['quick connect nipple', 'Nitto plug', 'quick coupling male'], made: [`{steel|brass|stainless 304}, ${END}, {1/4"|3/8"|1/2"|3/4"|1"}`] },
  { name: 'Air claw coupling', unit: 'piece', description: 'Two-lug twist coupling for deck air hose.', aka: ['Chicago coupling', 'crowfoot coupling', 'universal air coupling'], made: [`{American|European} pattern, ${END}, {3/8"|1/2"|3/4"|1"}`] },
  { name: 'Water claw coupling', unit: 'piece', description: 'Brass twist coupling with one head size.', aka: ['Geka coupling'], made: [`${END}, {1/2"|3/4"|1"|1-1/4"|1-1/2"}`] },
  { name: 'Claw coupling seal', unit: 'piece', description: 'Spare rubber washer.', aka: ['Chicago coupling gasket'], made: ['{American air|European air|water} pattern'] },
  { name: 'Storz coupling', unit: 'piece', description: 'Symmetrical lug coupling for fire and wash hose.', aka: ['German fire coupling'], made: ['{aluminium|brass}, {hose tail|male thread|female thread|blank cap}, {25-D|38|52-C|65|75-B|110-A}'] },
  { name: 'Storz reducer', unit: 'piece', description: 'Joins two sizes of Storz coupling.', made: ['{aluminium|brass}, {C to D|B to C|65 to C|A to B}'] },
  { name: 'Nakajima coupling', unit: 'piece', description: 'Japanese-pattern bronze fire hose coupling.', aka: ['Nakajima fire hose coupling'], made: [`{hose pair|male thread adaptor|female thread adaptor|blank cap}, ${FIRE}`] },
  { name: 'Machino coupling', unit: 'piece', description: 'Japanese push-in bronze fire hose coupling.', aka: ['Machino fire hose coupling'], made: [`{hose pair|male half|female half|blank cap}, ${FIRE}`] },
  { name: 'Instantaneous coupling', unit: 'piece', description: 'British-pattern 2-1/2" fire coupling to BS 336.', aka: ['John Morris coupling'], made: ['{aluminium|gunmetal}, {male|female}, {38 mm tail|45 mm tail|52 mm tail|64 mm tail|BSP thread|blank}'] },
  { name: 'American fire hose coupling', unit: 'set', description: 'Threaded brass pair with rocker lugs.', aka: ['ANSI coupling', 'NST coupling'], made: ['{NH|NPSH}, {1-1/2"|2-1/2"}'] },
  { name: 'Guillemin coupling', unit: 'piece', description: 'French symmetrical coupling with a locking ring.', aka: ['DSP coupling'], made: [`aluminium, ${END}, DN{40|50|65|80|100}`] },
  { name: 'Bogdanov coupling', unit: 'piece', description: 'Russian-pattern aluminium fire coupling.', aka: ['ROTT coupling', 'GOST coupling'], made: [`${END}, {50|70|80} mm`] },
  { name: 'Fire hose coupling gasket', unit: 'piece', description: 'Rubber seal for hoses, nozzles and hydrants.', aka: ['hydrant gasket', 'fire hose washer'], made: [`{Storz|Nakajima|Machino}, ${FIRE}`, 'instantaneous, 65 mm (2-1/2")'] },
  { name: 'Fire hose coupling adaptor', unit: 'piece', description: 'Joins couplings of different patterns.', made: ['{Storz to Nakajima|Storz to Machino|Nakajima to Machino|Storz to instantaneous}, {50|65} mm'] },
  { name: 'Hose coupling spanner', unit: 'piece', description: 'Tightens fire hose couplings.', aka: ['hydrant key', 'fire hose wrench', 'Storz key'], made: ['{Storz ABC|Storz BC|Nakajima|universal}'] },
  { name: 'Hose tail', unit: 'piece', description: 'Barbed fitting with a BSP thread.', aka: ['hose nipple', 'hose barb', 'hose connector'], made: ['{brass|stainless 316}, {male|female}, {1/8" × 6|1/4" × 6|1/4" × 8|1/4" × 10|3/8" × 10|3/8" × 13|1/2" × 10|1/2" × 13|1/2" × 16|1/2" × 19|3/4" × 19|3/4" × 25|1" × 25|1-1/4" × 32|1-1/2" × 38|2" × 50} mm'] },
  { name: 'Hose joiner', unit: 'piece', description: 'Double barb for joining or repairing hose.', aka: ['hose mender', 'hose splicer'], made: ['straight, {brass|stainless 316|nylon}, {6 mm (1/4")|8 mm (5/16")|10 mm (3/8")|13 mm (1/2")|16 mm (5/8")|19 mm (3/4")|25 mm (1")|32 mm (1-1/4")|38 mm (1-1/2")|50 mm (2")}', '{tee|Y}, brass, {6|8|10|13|19} mm'] },
  { name: 'Garden hose connector', unit: 'piece', description: 'Click-on fitting for fresh water hose.', aka: ['Gardena connector', 'tap connector'], made: ['{plastic|brass}, {hose end|hose end with stop|tap adaptor}, {1/2"|3/4"}'] },
  { name: 'Hydraulic quick coupling', unit: 'piece', description: 'Self-sealing steel coupling with a female thread.', aka: ['hydraulic quick release'], made: ['{ISO A|ISO B|flat face}, {male|female} half, {1/4"|3/8"|1/2"|3/4"|1"}'] },
  { name: 'Hydraulic hose end', unit: 'piece', description: 'Crimp insert with ferrule, sized by hose bore.', aka: ['hydraulic hose fitting'], made: ['{BSP|JIC|ORFS|metric 24° cone} female, {straight|45°|90°}, {1/4"|3/8"|1/2"|5/8"|3/4"|1"}', `{BSP|JIC|NPT} male, straight, ${HYDRAULIC}`] },
  { name: 'Steam hose coupling', unit: 'set', description: 'Ground joint coupling with a bolted clamp.', aka: ['Boss coupling'], made: ['{1/2"|3/4"|1"|1-1/2"|2"}'] },
  { name: 'Lever ring coupling', unit: 'set', description: 'Ball and socket coupling for pump hose.', aka: ['Bauer coupling', 'Perrot coupling'], made: ['{2"|3"|4"|6"}'] },
  { name: 'Hose safety clamp', unit: 'piece', description: 'Bolted two-shell clamp for transfer hose.', made: ['{aluminium|stainless 316}, {25|32|38|50|65|75|100} mm'] },
  { name: 'Tank cleaning hose saddle', unit: 'piece', description: 'Supports a hose at the deck opening.', aka: ['Butterworth saddle'], made: ['for {38|50|65} mm hose'] },
  { name: 'Hose binding machine', unit: 'piece', description: 'Wires couplings into fire hose.', aka: ['fire hose binder'] },
  { name: 'Flanged hose tail', unit: 'piece', description: 'Joins transfer hose to a flanged line.', aka: ['hose flange adaptor'], made: ['{steel|stainless 316}, JIS {5K|10K}, {25|40|50|65|80|100|150}A', '{steel|stainless 316}, PN16, DN{25|40|50|65|80|100|150}', '{steel|stainless 316}, ANSI 150, {1"|1-1/2"|2"|3"|4"|6"}'] },
  { name: 'Combination hose nipple', unit: 'piece', description: 'Serrated shank with a male thread for large hose.', aka: ['KC nipple', 'king nipple'], made: [`{zinc plated|stainless 316}, {BSP|NPT}, ${CAM}`] },
  { name: 'Cam and groove reducer', unit: 'piece', description: 'Coupler and adaptor of different sizes in one body.', aka: ['camlock reducer'], made: ['{aluminium|stainless 316}, {1-1/2" × 1"|2" × 1"|2" × 1-1/2"|2" × 3"|3" × 2"|3" × 4"|4" × 2"|4" × 3"|6" × 4"}'] },
  { name: 'Hydraulic hose ferrule', unit: 'piece', description: 'Steel crimp sleeve.', made: [`for {1SN|2SN|4SP} hose, ${HYDRAULIC}`] },
  { name: 'Reusable hydraulic hose fitting', unit: 'piece', description: 'Screw-together end that needs no press.', aka: ['field attachable fitting'], made: ['{BSP|JIC} female, {straight|90°}, {1/4"|3/8"|1/2"|3/4"|1"}'] },
  { name: 'Suction hose strainer', unit: 'piece', description: 'Keeps debris out of a portable pump.', aka: ['suction basket'], made: ['{galvanised|polypropylene}, {1"|1-1/2"|2"|3"|4"}'] },
  { name: 'Dry disconnect coupling', unit: 'piece', description: 'Valved coupling that parts without spilling.', aka: ['dry break coupling', 'TODO coupling'], made: ['{aluminium|stainless 316}, {hose|tank} unit, {1"|2"|3"|4"}'] },
];
