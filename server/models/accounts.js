import { boolean, id, instant, integer, json, key, nullable, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';

export const Company = defineModel('companies', {
  id: id(),
  name: text(),
  countryCode: text(),
  roles: json(),
  currency: text(),
  timeZone: text(),
  // `{EUR: {rate: '1.10', setOn: '2027-03-01'}}`: one EUR in the company's currency.
  rates: json({}),
  quotesFreight: boolean(true),
  email: nullable(text()),
  phone: nullable(text()),
  address: nullable(text()),
  taxNumber: nullable(text()),
  bankDetails: nullable(text()),
  paymentDays: integer(30),
  ratingStars: integer(0),
  ratingCount: integer(0),
  suspendedAt: nullable(instant()),
  // When its last user left.
  closedAt: nullable(instant()),
});

export const SupplyPort = defineModel(
  'supply_ports',
  { companyId: { ...uuid(), primaryKey: true }, port: key(), position: integer() },
  { timestamps: false },
);

// A deleted user's row stays, emptied, because trade records point at it.
export const User = defineModel('users', {
  id: id(),
  name: text(),
  email: nullable(text()),
  emailConfirmedAt: nullable(instant()),
  phone: nullable(text()),
  passwordHash: nullable(text()),
  staff: boolean(),
  companyId: nullable(uuid()),
  companyRole: nullable(text()),
  // The one vessel that a crew member works for.
  vesselId: nullable(uuid()),
  pushToken: nullable(text()),
  // The `keyHash` of the session that gave the token. The token goes when that session ends.
  pushSession: nullable(text()),
  mutedKinds: json([]),
  // Earlier `{name, email, phone, companyId}`, so that deleting the account can find their copies too.
  formerDetails: json([]),
  deletedAt: nullable(instant()),
});

// Only a hash of the key in the token is kept, so that a copy of the database signs nobody in.
export const Session = defineModel(
  'sessions',
  {
    keyHash: key(),
    userId: uuid(),
    expiresAt: instant(),
    // A one-time code that signs a WebView in, whose session then has this one as its parent.
    handOverHash: nullable(text()),
    handOverEndsAt: nullable(instant()),
    parentKeyHash: nullable(text()),
  },
  { updatedAt: false },
);

// Resets a password or confirms an address. `sentTo` is null for one that the operator handed over.
export const AccountCode = defineModel(
  'account_codes',
  {
    id: id(),
    userId: uuid(),
    purpose: text(),
    codeHash: text(),
    sentTo: nullable(text()),
    tries: integer(0),
    expiresAt: instant(),
  },
  { timestamps: false },
);

export const SocialIdentity = defineModel(
  'social_identities',
  { issuer: key(), subject: key(), userId: uuid() },
  { updatedAt: false },
);

whenDatabaseOpens(() => {
  Company.hasMany(SupplyPort, { as: 'supplyPorts', foreignKey: 'companyId' });
  User.belongsTo(Company, { as: 'company' });
});
