export const freeSlots = async (account) => (await account.get('/consultations/slots')).slots;

/** Not the very first free time, which can slip inside the notice period at any moment. */
export const consultationFields = async (account, fields) => ({
  topic: 'chartering',
  slot: (await freeSlots(account))[1],
  ...fields,
});

export const bookConsultation = async (account, fields) =>
  account.post('/consultations', await consultationFields(account, fields));

export const confirmConsultation = (staff, { id }, fields) =>
  staff.post(`/staff/consultations/${id}/confirm`, { place: 'https://meet.example.com/hawser', ...fields });
