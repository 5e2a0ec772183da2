import { useRecord } from '../query/useRecord';
import { authService } from '../services/authService';

/** `{providers, sendsMail, supportContact}`: what the operator has set up. */
export const useSignInOptions = () => useRecord(authService.options());
