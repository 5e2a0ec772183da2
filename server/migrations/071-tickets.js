import { id, instant, nullable, reference, text, timestamps, uuid } from '#platform/database/columns.js';

export default {
  name: '071-tickets',
  async up({ context: schema }) {
    await schema.createTable('tickets', {
      id: id(),
      reference: text(),
      kind: text(),
      status: text(),
      subject: text(),
      userId: reference('users'),
      companyId: nullable(reference('companies')),
      respondentId: nullable(reference('companies')),
      linkedType: nullable(text()),
      linkedId: nullable(uuid()),
      linkedReference: nullable(text()),
      waitingSince: instant(),
      ruling: nullable(text()),
      outcome: nullable(text()),
      resolvedAt: nullable(instant()),
      ...timestamps(),
    });
    for (const column of ['userId', 'companyId', 'respondentId', 'linkedId', 'updatedAt']) {
      await schema.addIndex('tickets', [column]);
    }
    await schema.addIndex('tickets', ['status', 'kind', 'waitingSince']);
  },
};
