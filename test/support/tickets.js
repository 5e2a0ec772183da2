export const ticketFields = (fields) => ({
  subject: 'The import misses a sheet',
  body: 'Our requisition has two sheets, and only one was read.',
  ...fields,
});

export const openTicket = (account, fields) => account.post('/tickets', ticketFields(fields));

export const raiseDispute = (account, linkedType, record, fields) =>
  openTicket(account, {
    subject: 'Short delivery',
    body: 'Three never came on board.',
    linkedType,
    linkedId: record.id,
    ...fields,
  });

export const resolveTicket = (staff, ticket, fields) =>
  staff.post(`/staff/tickets/${ticket.id}/resolve`, { ruling: 'The ship’s count stands.', ...fields });
