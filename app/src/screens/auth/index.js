export { CompanySetupScreen } from './CompanySetupScreen';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
