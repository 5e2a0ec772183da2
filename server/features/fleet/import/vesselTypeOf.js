import { foldText } from '#domain/foldText.js';

// The first that fits wins: an "LPG tanker" is a gas carrier, and an "anchor handling tug" works offshore.
const TYPE_WORDS = [
  ['gas_carrier', /\b(gas|lng\w?|lpg\w?|leg|[vm]l?gc|vlec|fsru|ethylene|ethane|ammonia)\b/],
  [
    'offshore',
    /offshore|supply|anchor handl|platform|drill|diving|jack ?up|(pipe|cable) ?lay|crew (boat|transfer)|\b(ahts?|[podm]sv|mpsv|c?sov|ctv|errv|fp?so)\b/,
  ],
  ['tug', /\btug|tow(boat|ing)|pusher/],
  ['yacht', /yacht/],
  ['fishing', /fish|trawl|seiner|long ?liner/],
  ['passenger', /passenger|cruise|ferry|\b(ro ?)?pax\b/],
  ['ro_ro', /\b(ro ?ro|con ?ro|pct?c|vehicles?|car)\b|roll on/],
  ['container', /container|feeder|box ?ship|\bteu\b/],
  ['tanker', /tank|crude|chemical|bitumen|asphalt|\b(oil|products?|[vu]lcc|suezmax|aframax|[ml]r ?[12]?)\b/],
  [
    'general_cargo',
    /general|break ?bulk|multi ?purpose|heavy (lift|load)|reefer|refrigerated|coaster|tween|\b(mp[pv]|gen cargo|gc)\b/,
  ],
  [
    'bulk_carrier',
    /bulk|cement|wood ?chip|\b(ore|vloc|laker|cape ?size|handy ?size|(handy|supra|ultra|kamsar|newcastle) ?max)\b/,
  ],
  ['general_cargo', /cargo|freighter/],
  ['other', /\bother|dredg|barge|research|survey|ice ?breaker|pilot|training|livestock|work ?boat|patrol/],
];

/** The vessel type that a ship list's wording means, or null where it does not say ("Panamax"). */
export function vesselTypeOf(text) {
  const words = foldText(text).replace(/[^a-z\d]+/g, ' ');
  return TYPE_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
