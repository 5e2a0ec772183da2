import { Op } from 'sequelize';
import {
  boolean,
  id,
  instant,
  integer,
  json,
  key,
  nullable,
  reference,
  text,
  timestamps,
  uuid,
} from '#platform/database/columns.js';

export default {
  name: '010-accounts',
  async up({ context: schema }) {
    await schema.createTable('companies', {
      id: id(),
      name: text(),
      countryCode: text(),
      roles: json(),
      currency: text(),
      timeZone: text(),
      rates: json(),
      quotesFreight: boolean(),
      email: nullable(text()),
      phone: nullable(text()),
      address: nullable(text()),
      taxNumber: nullable(text()),
      bankDetails: nullable(text()),
      paymentDays: integer(),
      ratingStars: integer(),
      ratingCount: integer(),
      suspendedAt: nullable(instant()),
      closedAt: nullable(instant()),
      ...timestamps(),
    });

    await schema.addIndex('companies', ['id'], {
      name: 'companies_suspended',
      where: { suspendedAt: { [Op.ne]: null } },
    });

    await schema.createTable('supply_ports', {
      companyId: { ...reference('companies'), primaryKey: true },
      port: key(),
      position: integer(),
    });
    await schema.addIndex('supply_ports', ['port']);

    await schema.createTable('users', {
      id: id(),
      name: text(),
      email: nullable(text()),
      emailConfirmedAt: nullable(instant()),
      phone: nullable(text()),
      passwordHash: nullable(text()),
      staff: boolean(),
      companyId: nullable(reference('companies')),
      companyRole: nullable(text()),
      vesselId: nullable(uuid()),
      pushToken: nullable(text()),
      pushSession: nullable(text()),
      mutedKinds: json(),
      formerDetails: json(),
      deletedAt: nullable(instant()),
      ...timestamps(),
    });
    await schema.addIndex('users', ['email'], { unique: true });
    await schema.addIndex('users', ['companyId']);
    await schema.addIndex('users', ['staff']);
    await schema.addIndex('users', ['vesselId']);
    await schema.addIndex('users', ['pushToken']);

    await schema.createTable('sessions', {
      keyHash: key(),
      userId: reference('users'),
      expiresAt: instant(),
      createdAt: instant(),
    });
    await schema.addIndex('sessions', ['userId']);
  },
};
