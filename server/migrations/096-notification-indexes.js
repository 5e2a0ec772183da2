import { Op } from 'sequelize';

// A notification has a row for each recipient, and each row changes a different page of every index on `userId`.
export default {
  name: '096-notification-indexes',
  async up({ context: schema }) {
    await schema.removeIndex('notifications', ['userId', 'createdAt']);
    await schema.removeIndex('notifications', ['userId', 'readAt']);
    await schema.addIndex('notifications', ['userId', 'createdAt', 'readAt']);

    await schema.removeIndex('notifications', ['mailAt']);
    await schema.addIndex('notifications', ['userId', 'mailAt'], { where: { mailAt: { [Op.ne]: null } } });
  },
};
