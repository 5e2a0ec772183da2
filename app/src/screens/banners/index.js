export { BannerEditorScreen } from './BannerEditorScreen';
export { BannerScreen } from './BannerScreen';
export { BannersScreen } from './BannersScreen';
