import requestRoutes from './requestRoutes.js';
import shipmentRoutes from './shipmentRoutes.js';

export default [...requestRoutes, ...shipmentRoutes];
