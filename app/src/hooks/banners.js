import { t } from 'i18next';
import * as z from 'zod/mini';
import { bannerSchema } from '#domain/schemas/banners.js';
import { useAppForm } from '../offline/useAppForm';
import { useCall } from '../query/useCall';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { bannersService } from '../services/bannersService';
import { filledFrom, useConfirmedWrite } from './bids';

const BLANK = { file: null, headline: '', targetType: 'port', target: null, startDate: null, endDate: null };

const withImage = (file) => z.intersection(z.object({ file }), bannerSchema);
const changedBannerSchema = withImage(z.any());
const newBannerSchema = withImage(z.custom(Boolean, { error: () => t('banners:editor.imageNeeded') }));

export const useBannerTerms = () => useRecord(bannersService.terms());

export const useBanners = () => useList(bannersService.list());

export const useBanner = (id) => useRecord(id && bannersService.get(id));

/** Changes the banner `id`, or makes a new one. `previewOf(values)` is how it reads until the server has it. */
export const useBannerForm = ({ id, start, previewOf, onDone }) =>
  useAppForm({
    schema: id ? changedBannerSchema : newBannerSchema,
    defaultValues: filledFrom(BLANK, start),
    write: (values, newId) => ({
      ...bannersService[id ? 'change' : 'create'](values, id ?? newId, previewOf(values)),
      edit: { screen: 'BannerEditor', params: { id } },
      // A picked file does not outlast the app, so a refused banner asks for its image again.
      values: { ...values, file: null },
    }),
    onDone,
  });

export const usePayForBanner = () => useConfirmedWrite(bannersService.pay);

export const useEndBanner = () => useConfirmedWrite(bannersService.end);

export const useCheckPayment = () => useCall(bannersService.checkPayment);
