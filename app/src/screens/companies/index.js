export { CompanyScreen } from './CompanyScreen';
export { ReviewScreen } from './ReviewScreen';
