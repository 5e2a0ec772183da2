const HALF = '{8|10|11|12|13|14|15|16|17|18|19|20|21|22|23|24|27|30|32|34|36}';
const THREE_QUARTER = '{19|21|22|24|27|30|32|33|34|36|38|41|46|50|55|60}';
const ONE_INCH = '{30|32|36|38|41|46|50|55|60|65|70|75|80}';
const DRIVE = '{1/4"|3/8"|1/2"|3/4"|1"}';

export default [
  { name: 'Hand socket', unit: 'piece', description: 'Chrome socket for a square-drive handle.', aka: ['socket wrench', 'box socket', 'socket spanner'], made: ['1/4" drive, {6-point|6-point deep}, {4|5|5.5|6|7|8|9|10|11|12|13|14} mm', '3/8" drive, {6-point|12-point|6-point deep}, {8|9|10|11|12|13|14|15|16|17|18|19|21|22} mm', `1/2" drive, {6-point|12-point|6-point deep}, ${HALF} mm`, '1/2" drive, 12-point, {3/8"|7/16"|1/2"|9/16"|5/8"|11/16"|3/4"|13/16"|7/8"|15/16"|1"|1-1/8"|1-1/4"}', `3/4" drive, {6|12}-point, ${THREE_QUARTER} mm`, `1" drive, {6|12}-point, ${ONE_INCH} mm`, '3/8" drive, 12-point, {1/4"|5/16"|3/8"|7/16"|1/2"|9/16"|5/8"|11/16"|3/4"}', '3/4" drive, 12-point, {7/8"|1"|1-1/16"|1-1/8"|1-1/4"|1-5/16"|1-7/16"|1-1/2"|1-5/8"|1-13/16"|2"}'] },
  { name: 'Impact socket', unit: 'piece', description: 'Six-point chrome molybdenum socket for power wrenches.', aka: ['impact wrench socket', 'power socket'], made: [`1/2" drive, {standard|deep}, ${HALF} mm`, `3/4" drive, {standard|deep}, ${THREE_QUARTER} mm`, `1" drive, {standard|deep}, ${ONE_INCH} mm`, '1-1/2" drive, standard, {50|55|60|65|70|75|80|85|90|95|100|110|120} mm', '1/2" drive, {standard|deep}, {3/8"|7/16"|1/2"|9/16"|5/8"|11/16"|3/4"|13/16"|7/8"|15/16"|1"}', '{3/4"|1"} drive, {standard|deep}, {1"|1-1/16"|1-1/8"|1-1/4"|1-5/16"|1-7/16"|1-1/2"|1-5/8"|1-13/16"|2"}'] },
  { name: 'Socket set', unit: 'set', description: 'Sockets with ratchet, bars and joint in a case.', aka: ['socket wrench set', 'box spanner set', 'ratchet set'], made: ['{1/4" drive, 4–14 mm|3/8" drive, 6–22 mm|1/2" drive, 8–32 mm|1/2" drive, 3/8"–1-1/4"|3/4" drive, 19–50 mm|1" drive, 36–80 mm}'] },
  { name: 'Impact socket set', unit: 'set', description: 'Power wrench sockets in a case.', made: ['{standard|deep}, {1/2" drive, 10–32 mm|3/4" drive, 22–46 mm|1" drive, 27–55 mm}'] },
  { name: 'Hexagon bit socket', unit: 'piece', description: 'Square-drive bit for socket screws.', aka: ['Allen socket', 'hex socket bit'], made: ['1/2" drive, {4|5|6|7|8|10|12|14|17|19} mm', '3/4" drive, {14|17|19|22|24} mm'] },
  { name: 'Star bit socket', unit: 'piece', description: 'Square-drive bit for six-lobe screws.', aka: ['Torx socket'], made: ['1/2" drive, T{20|25|27|30|40|45|50|55|60}'] },
  { name: 'Ratchet handle', unit: 'piece', description: 'Reversible handle for sockets.', aka: ['ratchet wrench'], made: [`${DRIVE} drive`] },
  { name: 'Socket extension bar', unit: 'piece', description: 'Adds reach to a socket.', made: ['1/4" drive, {50|100|150} mm', '{3/8"|1/2"} drive, {75|125|250} mm', '{3/4"|1"} drive, {200|400} mm'] },
  { name: 'Sliding T-handle', unit: 'piece', description: 'Cross bar for sockets.', aka: ['tommy bar'], made: [`${DRIVE} drive`] },
  { name: 'Breaker bar', unit: 'piece', description: 'Long hinged handle for freeing tight nuts.', aka: ['flex handle', 'power handle'], made: [`${DRIVE} drive`] },
  { name: 'Socket universal joint', unit: 'piece', description: 'Drives a socket at an angle.', made: [`${DRIVE} drive`] },
  { name: 'Socket adaptor', unit: 'piece', description: 'Changes the size of a square drive.', aka: ['socket reducer'], made: ['{1/4" to 3/8"|3/8" to 1/4"|3/8" to 1/2"|1/2" to 3/8"|1/2" to 3/4"|3/4" to 1/2"|3/4" to 1"|1" to 3/4"}'] },
  { name: 'Torque wrench', unit: 'piece', description: 'Click-type wrench with a calibration certificate.', aka: ['torque spanner', 'dynamometric key'], made: ['{1/4" drive, 5–25|3/8" drive, 10–60|3/8" drive, 20–100|1/2" drive, 40–200|1/2" drive, 60–340|3/4" drive, 100–500|3/4" drive, 150–750|1" drive, 200–1000|1" drive, 400–2000} Nm'] },
  { name: 'Torque multiplier', unit: 'piece', description: 'Geared head with reaction arm for large nuts.', aka: ['power wrench'], made: ['{1500|2700|4500} Nm'] },
  { name: 'Stud extractor', unit: 'piece', description: 'Cam tool that grips and unscrews studs.', aka: ['stud remover'], made: ['{6–19|19–26} mm'] },
  { name: 'Nut splitter', unit: 'piece', description: 'Cracks a seized nut without harming the bolt.', aka: ['nut cracker', 'nut cutter'], made: ['screw type, {9–16|16–22|22–27|27–36} mm', 'hydraulic, {19–32|32–41|41–50} mm'] },
  { name: 'Impact hexagon bit socket', unit: 'piece', description: 'Power wrench bit for large socket screws.', aka: ['impact Allen socket'], made: ['1/2" drive, {6|8|10|12|14|17|19} mm', '3/4" drive, {14|17|19|22|24} mm', '1" drive, {19|22|24|27|32} mm'] },
  { name: 'External star socket', unit: 'piece', description: 'Socket for six-lobe bolt heads.', aka: ['E-Torx socket'], made: ['1/2" drive, E{10|12|14|16|18|20|22|24}'] },
  { name: 'Insulated socket', unit: 'piece', description: 'Socket tested to IEC 60900 for 1000 V.', aka: ['VDE socket'], made: ['1/2" drive, {10|12|13|14|17|19|22|24} mm'] },
  { name: 'Spark plug socket', unit: 'piece', description: 'Deep socket for outboard and pump engines.', aka: ['plug wrench'], made: ['{16|18|21} mm'] },
  { name: 'Impact extension bar', unit: 'piece', description: 'Adds reach to a power wrench.', made: ['1/2" drive, {75|125|250} mm', '{3/4"|1"} drive, {175|250|330} mm'] },
];
