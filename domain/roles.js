/** What a company does in the marketplace. */
export const BUSINESS_ROLES = ['owner', 'supplier', 'forwarder', 'charterer'];

/** What a user may do for the company: everything, trade, or work for one vessel without seeing prices. */
export const COMPANY_ROLES = ['admin', 'member', 'crew'];
