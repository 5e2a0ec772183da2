import { id, instant, integer, json, nullable, reference, text, timestamps, uuid } from '#platform/database/columns.js';

export default {
  name: '026-threads',
  async up({ context: schema }) {
    await schema.createTable('threads', {
      id: id(),
      kind: text(),
      title: nullable(text()),
      readers: json(),
      linkedType: nullable(text()),
      linkedId: nullable(uuid()),
      messageCount: integer(),
      ...timestamps(),
    });
    await schema.addIndex('threads', ['linkedId']);

    await schema.createTable('messages', {
      id: id(),
      threadId: reference('threads', 'CASCADE'),
      position: integer(),
      author: text(),
      userId: nullable(reference('users')),
      companyId: nullable(reference('companies')),
      body: text(),
      details: json(),
      at: instant(),
    });
    await schema.addIndex('messages', ['threadId', 'position'], { unique: true });

    await schema.createTable('read_marks', {
      threadId: { ...reference('threads', 'CASCADE'), primaryKey: true },
      userId: { ...reference('users'), primaryKey: true },
      position: integer(),
    });
  },
};
