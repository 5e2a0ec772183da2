import { boolean, id, instant, integer, nullable, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company, User } from './accounts.js';

export const Reward = defineModel('rewards', {
  id: id(),
  name: text(),
  description: nullable(text()),
  cost: integer(),
  onOffer: boolean(true),
});

export const Redemption = defineModel(
  'redemptions',
  {
    id: id(),
    userId: uuid(),
    companyId: uuid(),
    rewardId: uuid(),
    // The reward's name and cost when it was redeemed.
    name: text(),
    cost: integer(),
    status: text('requested'),
    // What staff answered.
    note: nullable(text()),
    at: instant(),
  },
  { createdAt: 'at', updatedAt: false },
);

whenDatabaseOpens(() => {
  Redemption.belongsTo(User, { as: 'user' });
  Redemption.belongsTo(Company, { as: 'company' });
});
