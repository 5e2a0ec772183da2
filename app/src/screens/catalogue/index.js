export { CatalogueScreen, RequestCatalogueScreen } from './CatalogueScreens';
