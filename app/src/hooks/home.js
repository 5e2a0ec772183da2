import { useRecord } from '../query/useRecord';
import { homeService } from '../services/homeService';

export const useHome = (role) => useRecord(homeService.get(role));
