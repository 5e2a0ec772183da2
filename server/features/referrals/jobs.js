import { referralMailJob } from './referralMail.js';

export default [referralMailJob];
