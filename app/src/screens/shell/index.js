export { MoreScreen } from './MoreScreen';
export { NotFoundScreen } from './NotFoundScreen';
