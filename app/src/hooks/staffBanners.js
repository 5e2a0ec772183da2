import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { staffBannersService } from '../services/bannersService';
import { useStaffAction } from './staff';

export const useStaffBanners = (view) => useList(staffBannersService.list({ view }));

export const useStaffBanner = (id) => useRecord(staffBannersService.get(id));

export const useBannerDecision = () => useStaffAction(staffBannersService.decide);
