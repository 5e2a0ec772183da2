import { id, instant, nullable, reference, text, timestamps } from '#platform/database/columns.js';

export default {
  name: '072-consultations',
  async up({ context: schema }) {
    await schema.createTable('consultations', {
      id: id(),
      userId: reference('users'),
      companyId: reference('companies'),
      topic: text(),
      question: nullable(text()),
      slot: instant(),
      endsAt: instant(),
      timeZone: text(),
      status: text(),
      hostId: nullable(reference('users')),
      place: nullable(text()),
      cancelReason: nullable(text()),
      ...timestamps(),
    });
    await schema.addIndex('consultations', ['userId', 'slot']);
    await schema.addIndex('consultations', ['status', 'slot']);
  },
};
