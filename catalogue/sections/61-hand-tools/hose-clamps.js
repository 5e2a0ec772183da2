export default [
  { name: 'Worm drive hose clamp', unit: 'piece', description: 'Screw band clamp, sized by its range.', aka: ['Jubilee clip', 'hose clip', 'hose band', 'homut'], made: ['{zinc plated|stainless 304|stainless 316}, {8–12|10–16|12–20|16–25|20–32|25–40|30–45|32–50|40–60|50–70|60–80|70–90|80–100|90–110|100–120|120–140|140–160|160–180|180–200|230–250|280–300} mm'] },
  { name: 'Heavy-duty bolt hose clamp', unit: 'piece', description: 'Wide band for suction and pressure hose.', aka: ['T-bolt clamp', 'super clamp', 'Mikalor'], made: ['{zinc plated|stainless 304|stainless 316}, {17–19|20–22|23–25|26–28|29–31|32–35|36–39|40–43|44–47|48–51|52–55|56–59|60–63|64–67|68–73|74–79|80–85|86–91|92–97|98–103|104–112|113–121|122–130|131–139|149–161|162–174} mm'] },
  { name: 'Ear hose clamp', unit: 'piece', description: 'Crimped two-ear clip for air and gas hose.', aka: ['O-clip', 'Oetiker clamp'], made: ['{7–9|9–11|11–13|13–15|15–18|17–20|20–23|23–27|28–31} mm'] },
  { name: 'Hose clamp assortment', unit: 'box', description: 'Mixed worm drive clamps in a case.', aka: ['Jubilee clip set'], made: ['{zinc plated|stainless 304}, {50|100} pieces'] },
  { name: 'Double-bolt hose clamp', unit: 'piece', description: 'Malleable iron saddle clamp for heavy hose.', made: ['{22–29|29–34|34–40|40–49|49–60|60–76|77–94|94–115|115–145|155–175} mm'] },
  { name: 'Spiral hose clamp', unit: 'piece', description: 'Twin-wire clamp for ribbed suction hose and duct.', aka: ['wire hose clamp'], made: ['for {25|32|38|50|65|75|100|150|200|300} mm hose'] },
  { name: 'Preformed band clamp', unit: 'piece', description: 'Stainless clamp closed with a banding tool.', aka: ['Band-It clamp', 'Punch-Lok'], made: ['{25|32|38|50|65|75|100|125|150} mm'] },
  { name: 'Mini hose clip', unit: 'piece', description: 'Smooth band for small fuel and air hose.', aka: ['fuel line clip'], made: ['{7–9|8–10|9–11|10–12|11–13|13–15|15–17} mm'] },
];
