// An intent's fields are described in matchIntents.js.

export const ACCOUNT_INTENTS = [
  {
    lookup: 'leaderboard',
    subject:
      'leaderboard|rank|ranked|ranking|most points|points(?=.* PERIOD)|top (?:ten|five|three|\\d+)$|(?:what|which) (?:place|position) (?:are|am)|who is (?:leading|first|top|number (?:one|1))|(?:our|my) standing',
    accepts:
      'points|earn\\w*|company|position|place|stand|standing|top|first|leading|leads?|leader|winning|time|overall|ahead',
  },
  {
    lookup: 'points',
    ignoresPeriod: true,
    subject: 'points|reward|redeem(?:ed)?|redemptions?',
    accepts:
      'balance|history|loyalty|total|earn|earned|worth|collected|left|enough|afford|available|offer|catalogue|fulfilled|delivered|sent|till|next|last|latest|spend|buy',
  },
  {
    lookup: 'referral',
    subject: 'referral|invitees?|referred|invite (?:code|link)|my code|(?:i|we) invited|my (?:invites?|link)',
    accepts:
      'code|link|points|bonus|share|joined|join|signup|qualified|qualify|used|people|company|invited|placed?|order\\w*',
  },
  {
    lookup: 'tickets',
    subject:
      'ticket|TKT|(?:my|our) (?:claim|case|support \\w+)|from support|dispute|support(?= replied| answered| responded| reply| answer| got| get)',
    states: { dispute: 'dispute|claim' },
    generalStates: {
      unresolved: 'open|unresolved|pending|outstanding|not(?: yet| been)* (?:resolved|closed|solved)',
      resolved: 'resolved|closed|solved',
    },
    details: 'say|said',
    accepts:
      'support|staff|repl\\w+|answer\\w*|respon\\w+|resolved|sorted|solved|settled|closed|ruled|ruling|outcome|decided|decision|back|open|ongoing|order|raised|opened|against|active',
    priority: 1,
  },
  {
    lookup: 'consultations',
    subject: 'consultation|appointment|meeting|call (?:with|booked)|expert',
    accepts: 'booked|booking|confirmed|next|upcoming|scheduled|time|link|coming|team',
  },
  {
    lookup: 'banners',
    audiences: ['supplier'],
    subject: 'banner|campaign',
    accepts:
      'live|running|approved|rejected|reviewed|paid|payment|cost|spen[dt]|views?|taps?|tapped|click\\w*|impressions|perform\\w*|ends?|starts?|expires?|people|seen|saw|active',
  },
  {
    lookup: 'notifications',
    subject: 'unread|(?:any|new|my|last|latest|many) (?:notification|messages?)',
    accepts: 'notification|messages|supplier|buyer',
  },
  {
    lookup: 'ratings',
    subject:
      'ratings?|rated|reviews|(?:last|latest|new) review|stars|reliable|reputation|track record|on time (?:rate|share|percentage|delivery)|(?:who is|about) COMPANY|port does COMPANY|COMPANY any good|COMPANY deliver on time|(?:say|think) (?:about|of) us',
    unless: '(?:which|what|best|top|highest)(?: rated)? supplier|(?:i|we) (?:give|gave|given|written|wrote|left)',
    accepts: 'average|company|score|supplier|buyer|good|serve|cover|supply|star|overall|forwarder|owner|rate',
    priority: 2,
  },
  {
    lookup: 'profile',
    subject:
      '(?:my|our)(?: company| account| default| base| currency)? (?:currency|time ?zone|role|exchange rate|supply port|country|company name|email)|(?:port|currency|rate|role|time ?zone)(?: \\w+){0,2} (?:do|am|are|have|did) (?:i|we)|who am i|role does (?:my|our)|(?:on|in) (?:my|our) profile|am i (?:an |the )?admin|(?:my|our) currency rate',
    accepts:
      'exchange|rate|currency|set|use|using|serve|serving|cover|supply\\w*|address|account|listed|registered|company|port|deliver',
    priority: -1,
  },
  {
    lookup: 'colleagues',
    subject:
      '(?:who are|list|show|many|which)(?: \\w+)? (?:colleague|admins?)|who (?:is (?:the |our |an )?admin|has access|(?:in (?:my|our) \\w+ )?has admin(?: rights)?|is (?:in|on) (?:my|our) (?:company|team|account))',
    accepts: 'company|account|team',
  },
];
