export const auth = {
  load: () => import('../../screens/auth'),
  screens: {
    SignIn: { path: 'sign-in', phases: ['signedOut'] },
    ProviderReturn: { path: 'sign-in/return', phases: ['signedOut'] },
    SignUp: { path: 'sign-up', phases: ['signedOut'] },
    ForgotPassword: { path: 'forgot-password', phases: ['signedOut'] },
    ResetPassword: { path: 'reset-password', phases: ['signedOut'] },
    CompanySetup: { path: 'welcome', phases: ['setup', 'staff'], forNewcomers: true },
    Join: { path: 'join/:code', phases: ['signedOut', 'setup', 'staff', 'member'], bare: true },
  },
};
