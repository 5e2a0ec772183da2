export { ChangeEmailScreen, ChangePasswordScreen, OwnDetailsScreen } from './accountScreens';
export { ColleaguesScreen } from './ColleaguesScreen';
export { CompanyDetailsScreen } from './CompanyDetailsScreen';
export { ConfirmEmailScreen } from './ConfirmEmailScreen';
export { DeleteAccountScreen, LeaveCompanyScreen } from './departureScreens';
export { ProfileScreen } from './ProfileScreen';
export { SupplyPortsScreen } from './SupplyPortsScreen';
