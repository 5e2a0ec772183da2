// Without these, each lookup reads a whole table or all rows of a company.
const INDEXES = [
  // Accepting a quote.
  ['orders', ['rfqId', 'supplierId']],
  // Foreign-key actions, when a draft or a thread is deleted.
  ['orders', ['carryOverRfqId']],
  ['rfq_suppliers', ['threadId']],
  // Deleting an account or a vessel.
  ['receipts', ['createdById']],
  ['banner_visits', ['userId']],
  ['invitations', ['inviterId']],
  ['invitations', ['email']],
  ['invitations', ['vesselId']],
  // Finding free consultation slots, and the staff's list.
  ['consultations', ['status', 'endsAt']],
  ['consultations', ['slot']],
];

export default {
  name: '090-lookup-indexes',
  async up({ context: schema }) {
    for (const [table, columns] of INDEXES) await schema.addIndex(table, columns);
  },
};
