export { loadPaymentService as default } from './payments/paymentService.js';
