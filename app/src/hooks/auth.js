import { t } from 'i18next';
import { companySetupSchema, signInSchema, signUpSchema } from '#domain/schemas/accounts.js';
import { passwordResetSchema, resetRequestSchema } from '#domain/schemas/profile.js';
import { RETURN_TO, takeAttempt, visitProvider } from '../device/providerPage';
import { deviceTimeZone } from '../device/timeZone';
import { useAppForm } from '../offline/useAppForm';
import { useExchange } from '../query/useCall';
import { useRecord } from '../query/useRecord';
import { ApiError } from '../services/ApiError';
import { authService } from '../services/authService';
import { adoptToken, setUpCompany, signIn, signUp } from '../session/session';

export const useSignInForm = () =>
  useAppForm({ schema: signInSchema, defaultValues: { email: '', password: '' }, call: signIn });

export const useSignUpForm = (email = '') =>
  useAppForm({ schema: signUpSchema, defaultValues: { name: '', email, password: '' }, call: signUp });

export const useCompanySetupForm = (referralCode = '') =>
  useAppForm({
    schema: companySetupSchema,
    defaultValues: { name: '', roles: [], quotesFreight: true, countryCode: null, referralCode },
    call: (company) => setUpCompany({ ...company, timeZone: deviceTimeZone() }),
  });

const enter = async (call) => adoptToken((await call).token);

export const useResetRequestForm = (typedEmail, onSent) =>
  useAppForm({
    schema: resetRequestSchema,
    defaultValues: { email: typedEmail },
    call: ({ email }) => authService.askForReset(email).then(() => onSent(email)),
  });

export const usePasswordResetForm = (email) =>
  useAppForm({
    schema: passwordResetSchema,
    defaultValues: { email, code: '', password: '' },
    call: (reset) => enter(authService.resetPassword(reset)),
  });

/** `send(providerId)`. In a browser it leaves the app, and `useProviderReturn` does the rest. */
export const useSocialSignIn = () =>
  useExchange(async ([providerId]) => {
    const { url, verifier } = await authService.startSocialSignIn(providerId, RETURN_TO);
    const attempt = { providerId, verifier };
    const callbackQuery = await visitProvider(url, attempt);
    if (callbackQuery) await enter(authService.signInSocially({ ...attempt, callbackQuery }));
  });

/** `send(params)`, with what the provider has put in the address. */
export const useProviderReturn = () =>
  useExchange(async ([params]) => {
    const attempt = takeAttempt();
    if (!attempt) throw new ApiError({ code: 'invalid', message: t('auth:social.notStartedHere') });
    await enter(authService.signInSocially({ ...attempt, callbackQuery: `?${new URLSearchParams(params)}` }));
  });

export const useInvitation = (code) => useRecord(authService.invitation(code));

export const useAcceptInvitation = () => useExchange(([code]) => enter(authService.acceptInvitation(code)));
