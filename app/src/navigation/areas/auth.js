export const auth = {
  load: () => import('../../screens/auth'),
  screens: {
    SignIn: { path: 'sign-in', phases: ['signedOut'] },
    SignUp: { path: 'sign-up', phases: ['signedOut'] },
    CompanySetup: { path: 'welcome', phases: ['setup'], forNewcomers: true },
  },
};
