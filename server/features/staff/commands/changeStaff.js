import { setStaff } from '#features/accounts/commands/setStaff.js';
import { releaseHostedConsultations } from '#features/consultations/commands/forgetConsultations.js';
import { inTransaction } from '#platform/database/transaction.js';

export const changeStaff = (email, isStaff) =>
  inTransaction(async () => {
    const user = await setStaff(email, isStaff);
    if (!isStaff) await releaseHostedConsultations(user.id);
    return user;
  });
