export default [
  { name: 'Cylindrical roller bearing', unit: 'piece', description: 'Carries heavy radial load in large motors and gearboxes.', made: ['{NU|NJ|N} {2|3}{04|05|06|07|08|09|10|11|12|13|14|15|16|17|18|19|20|22}, {normal|C3} clearance', '{NU|NJ} {22|23}{05|06|07|08|09|10|11|12|14|16}, normal clearance'] },
  { name: 'Spherical roller bearing', unit: 'piece', description: 'Self-aligning bearing for winches, fans and heavy shafts.', made: ['{222|223}{08|09|10|11|12|13|14|15|16|17|18|19|20|22|24|26|28|30}, {cylindrical|tapered} bore, {normal|C3} clearance', '222{05|06|07}, cylindrical bore, normal clearance'] },
  { name: 'Tapered roller bearing', unit: 'piece', description: 'Cup and cone for combined radial and axial load.', aka: ['taper bearing', 'Timken', 'conical bearing'], made: ['{302|303|320|322|323}{05|06|07|08|09|10|11|12|13|14|15|16|17|18|20}', '{30203|30204|30303|30304|32004}'] },
  { name: 'Needle roller bearing', unit: 'piece', description: 'Thin-section bearing for tight spaces.', aka: ['needle bearing'], made: ['HK {0808|1010|1210|1412|1512|1612|1816|2016|2020|2516|2520|3020|3520|4020}', 'NA 49{00|01|02|03|04|05|06|07|08|09|10}'] },
  { name: 'Cam follower', unit: 'piece', description: 'Track roller on a threaded stud.', aka: ['stud roller'], made: ['KR {16|19|22|26|30|32|35|40|47|52}'] },
  { name: 'Wide spherical roller bearing', unit: 'piece', description: 'Large 230, 231 or 232 series bearing for windlasses and cranes.', aka: ['winch bearing'], made: ['{230|231|232}{22|24|26|28|30|32|34|36|38|40}, {cylindrical|tapered} bore'] },
  { name: 'Spherical roller thrust bearing', unit: 'piece', description: 'Carries heavy axial load on vertical shafts.', made: ['294{12|13|14|15|16|17|18|20|22|24}'] },
  { name: 'Sheave bearing', unit: 'piece', description: 'Sealed full-complement roller bearing for wire sheaves.', aka: ['NNF bearing'], made: ['SL04 50{08|10|12|14|16|18|20|22|24} PP'] },
];
