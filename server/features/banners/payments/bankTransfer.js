import { findOperator } from '#features/operator/queries.js';
import { Banner } from '#models/banners.js';
import { conflict } from '#platform/errors.js';

/** The PaymentService that needs no provider. A payment is pending until staff say what became of it. */
export const bankTransfer = {
  async start({ reference }) {
    const { name, bankDetails } = await findOperator();
    if (!bankDetails) throw conflict('No bank account is set up for payments. Open a support ticket to ask.');
    return { paymentRef: reference, instructions: `${name}\n${bankDetails}` };
  },

  async status(paymentRef) {
    const answered = await Banner.findOne({ where: { paymentRef, paymentStatus: ['paid', 'failed'] } });
    return answered?.paymentStatus ?? 'pending';
  },
};
