import {
  day,
  id,
  instant,
  integer,
  key,
  nullable,
  reference,
  scaled,
  text,
  timestamps,
  uuid,
} from '#platform/database/columns.js';

const keyTo = (table) => ({ ...reference(table), primaryKey: true });

export default {
  name: '076-banners',
  async up({ context: schema }) {
    await schema.createTable('banners', {
      id: id(),
      reference: text(),
      supplierId: reference('companies'),
      status: text(),
      version: integer(),
      headline: text(),
      imageKey: uuid(),
      targetType: text(),
      target: text(),
      startDate: day(),
      endDate: day(),
      timeZone: text(),
      price: scaled(),
      currency: text(),
      coveredDays: integer(),
      paymentMethod: nullable(text()),
      paymentStatus: nullable(text()),
      paymentAttempts: integer(),
      paymentRef: nullable(text()),
      paymentUrl: nullable(text()),
      paymentInstructions: nullable(text()),
      reason: nullable(text()),
      waitingSince: nullable(instant()),
      ...timestamps(),
    });
    await schema.addIndex('banners', ['reference'], { unique: true });
    await schema.addIndex('banners', ['supplierId', 'createdAt']);
    await schema.addIndex('banners', ['status', 'endDate']);
    await schema.addIndex('banners', ['paymentRef']);
    await schema.addIndex('banners', ['createdAt']);

    await schema.createTable('banner_days', {
      bannerId: keyTo('banners'),
      day: key(),
      views: integer(0),
      taps: integer(0),
    });
    await schema.createTable('banner_visits', {
      bannerId: keyTo('banners'),
      day: key(),
      userId: keyTo('users'),
      counter: key(),
    });
  },
};
