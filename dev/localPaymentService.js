// A PaymentService with no provider behind it. Start the server with HAWSER_PAYMENT_MODULE=dev/localPaymentService.js.
// A payment is paid at once, unless the banner's headline holds the word "failed" or "pending".

/** Each payment by its reference. A test settles a pending one by changing its `status`. */
export const payments = new Map();

export async function start(payment) {
  const status = /\b(failed|pending)\b/.exec(payment.description.toLowerCase())?.[0] ?? 'paid';
  if (!payments.has(payment.reference)) payments.set(payment.reference, { ...payment, status });
  return { paymentRef: payment.reference };
}

export const status = async (paymentRef) => payments.get(paymentRef)?.status ?? 'failed';
