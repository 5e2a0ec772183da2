import { literal, Op } from 'sequelize';
import { boolean, day, id, integer, json, nullable, scaled, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company } from './accounts.js';
import { bidColumns } from './bidColumns.js';
import { Vessel } from './fleet.js';

export const CharterListing = defineModel('charter_listings', {
  id: id(),
  vesselId: uuid(),
  ownerId: uuid(),
  status: text('open'),
  openPort: text(),
  openDate: day(),
  note: nullable(text()),
  // Copies of the vessel's fields, current while the listing is open, so that the market is filtered without a join.
  vesselType: text(),
  dwt: integer(),
  isVesselIdle: boolean(),
});

export const getListedVesselFields = ({ type, dwt, status, deletedAt }) => ({
  vesselType: type,
  dwt,
  isVesselIdle: status === 'idle' && !deletedAt,
});

/** The condition of a partial index. With a bound value, SQLite would prepare the statement again on each call. */
export const OPEN_LISTING = { status: { [Op.eq]: literal("'open'") } };

export const CharterRequest = defineModel('charter_requests', {
  id: id(),
  reference: text(),
  chartererId: uuid(),
  timeZone: text(),
  status: text('open'),
  cargo: text(),
  loadPort: text(),
  dischargePort: text(),
  laycanFrom: day(),
  laycanTo: day(),
  minDwt: integer(),
  maxDwt: integer(),
  vesselType: nullable(text()),
  cargoTonnes: nullable(integer()),
  durationDays: nullable(integer()),
  note: nullable(text()),
});

export const CharterInvitation = defineModel(
  'charter_invitations',
  { id: id(), requestId: uuid(), vesselId: uuid(), ownerId: uuid() },
  { updatedAt: false },
);

export const CharterOffer = defineModel('charter_offers', {
  ...bidColumns(),
  vesselId: uuid(),
  rate: scaled(),
  rateBasis: text(),
  terms: nullable(text()),
});

export const Fixture = defineModel('fixtures', {
  id: id(),
  reference: text(),
  requestId: uuid(),
  offerId: uuid(),
  vesselId: uuid(),
  ownerId: uuid(),
  chartererId: uuid(),
  fixedBy: uuid(),
  status: text('fixed'),
  laycanFrom: day(),
  laycanTo: day(),
  // As they were when it was fixed, so that a later change to the vessel never alters the recap.
  vesselParticulars: json(),
});

whenDatabaseOpens(() => {
  CharterListing.belongsTo(Vessel, { as: 'vessel' });
  CharterListing.belongsTo(Company, { as: 'owner' });
  CharterRequest.belongsTo(Company, { as: 'charterer' });
  CharterInvitation.belongsTo(CharterRequest, { as: 'request' });
  CharterOffer.belongsTo(Company, { as: 'bidder' });
  CharterOffer.belongsTo(Vessel, { as: 'vessel' });
  CharterOffer.belongsTo(CharterRequest, { as: 'request' });
  Fixture.belongsTo(CharterRequest, { as: 'request' });
  Fixture.belongsTo(CharterOffer, { as: 'offer' });
  Fixture.belongsTo(Company, { as: 'owner' });
  Fixture.belongsTo(Company, { as: 'charterer' });
});
