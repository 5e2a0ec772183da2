// A PaymentService has two functions; docs/payments.md describes them.
//   start({reference, amount, currency, description, returnUrl}) → {paymentRef, url?, instructions?}
//   status(paymentRef) → 'paid', 'failed' or 'pending'
import * as z from 'zod/mini';
import { ApiError, unavailable } from '#platform/errors.js';
import { log } from '#platform/log.js';
import { importSettingsModule } from '#platform/modules.js';
import { settings } from '#platform/settings.js';
import { bankTransfer } from './bankTransfer.js';

const RESPONSE_TIMEOUT_MS = 7000;

const startedSchema = z.object({
  paymentRef: z.string().check(z.minLength(1)),
  url: z.nullish(z.url({ protocol: /^https?$/ })),
  instructions: z.nullish(z.string()),
});
const statusSchema = z.enum(['paid', 'failed', 'pending']);

let service = bankTransfer;

export async function loadPaymentService() {
  if (!settings.paymentModule) return;
  service = await importSettingsModule('HAWSER_PAYMENT_MODULE', settings.paymentModule, ['start', 'status']);
}

export const paymentMethod = () => (service === bankTransfer ? 'transfer' : 'provider');

async function checkedAnswer(schema, ask) {
  const signal = AbortSignal.timeout(RESPONSE_TIMEOUT_MS);
  const silence = new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  try {
    return schema.parse(await Promise.race([silence, Promise.resolve().then(ask)]));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    log.error({ err: error }, 'The payment service failed');
    throw unavailable('The payment service cannot be reached. Try again shortly.');
  }
}

/** Never call these inside a transaction: a provider may take seconds. */
export const paymentService = {
  start: (payment) => checkedAnswer(startedSchema, () => service.start(payment)),
  status: (paymentRef) => checkedAnswer(statusSchema, () => service.status(paymentRef)),
};
