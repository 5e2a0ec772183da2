import { row } from '../cast.js';
import { onTrade, partDelivered } from '../trade.js';

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /home': row([401, 200, 200, 200, 200], onTrade(partDelivered, 'owner', 'order')),
};
