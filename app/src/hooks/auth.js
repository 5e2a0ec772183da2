import { companySetupSchema, signInSchema, signUpSchema } from '#domain/schemas/accounts.js';
import { useAppForm } from '../offline/useAppForm';
import { setUpCompany, signIn, signUp } from '../session/session';

export const useSignInForm = () =>
  useAppForm({ schema: signInSchema, defaultValues: { email: '', password: '' }, call: signIn });

export const useSignUpForm = () =>
  useAppForm({ schema: signUpSchema, defaultValues: { name: '', email: '', password: '' }, call: signUp });

const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const useCompanySetupForm = (referralCode = '') =>
  useAppForm({
    schema: companySetupSchema,
    defaultValues: { name: '', roles: [], countryCode: null, referralCode },
    call: (company) => setUpCompany({ ...company, timeZone: deviceTimeZone() }),
  });
