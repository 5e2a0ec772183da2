import fixtureRoutes from './fixtureRoutes.js';
import listingRoutes from './listingRoutes.js';
import requestRoutes from './requestRoutes.js';

export default [...listingRoutes, ...requestRoutes, ...fixtureRoutes];
