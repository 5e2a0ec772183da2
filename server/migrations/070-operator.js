import { id, instant, integer, json, key, nullable, reference, scaled, text } from '#platform/database/columns.js';

export default {
  name: '070-operator',
  async up({ context: schema }) {
    await schema.createTable('operators', {
      id: key(),
      name: text(),
      email: nullable(text()),
      phone: nullable(text()),
      address: nullable(text()),
      bankDetails: nullable(text()),
      currency: text(),
      bannerDayPrice: nullable(scaled()),
      timeZone: text(),
      consultationDays: json(),
      consultationsFrom: text(),
      consultationsUntil: text(),
      consultationMinutes: integer(),
    });
    await schema.bulkInsert('operators', [
      {
        id: 'operator',
        name: 'Hawser',
        currency: 'USD',
        timeZone: 'UTC',
        consultationDays: '[1,2,3,4,5]',
        consultationsFrom: '09:00',
        consultationsUntil: '17:00',
        consultationMinutes: 30,
      },
    ]);

    await schema.createTable('staff_actions', {
      id: id(),
      userId: reference('users'),
      action: text(),
      companyId: nullable(reference('companies')),
      subject: nullable(text()),
      note: nullable(text()),
      at: instant(),
    });
    await schema.addIndex('staff_actions', ['at', 'id']);
    await schema.addIndex('staff_actions', ['companyId', 'at']);
  },
};
