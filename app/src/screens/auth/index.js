export { CompanySetupScreen } from './CompanySetupScreen';
export { ForgotPasswordScreen } from './ForgotPasswordScreen';
export { JoinScreen } from './JoinScreen';
export { ProviderReturnScreen } from './ProviderReturnScreen';
export { ResetPasswordScreen } from './ResetPasswordScreen';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
