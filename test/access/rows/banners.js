import {
  bannerFields,
  createBanner,
  createLiveBanner,
  createPaidBanner,
  payFor,
  putBannersOnSale,
} from '#test/banners.js';
import { photoFile } from '#test/files.js';
import { row } from '../cast.js';
import { staffOnly } from '../staffOnly.js';

const createAwaited = async (supplier) => payFor(supplier, await createBanner(supplier));
const createUnpaid = (supplier) => createBanner(supplier);

const SEEN = { version: 0 };
const REASON = { reason: 'This is not as agreed.' };

const on = (create, caller, body) => async (cast) => {
  await putBannersOnSale(cast.staff);
  const { id, reference } = await create(cast.supplier, cast.staff);
  return { as: cast[caller], params: { id }, body, secrets: [reference] };
};

const ANY_SUPPLIER = [401, 200, 200, 403, 403];
const ITS_SUPPLIER = [401, 404, 404, 403, 403];
const ANY_BUYER = [401, 200, 403, 403, 403];

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /banners/terms': row(ANY_SUPPLIER, ({ supplier }) => ({ as: supplier })),
  'GET /banners': row(ANY_SUPPLIER, on(createUnpaid, 'supplier')),
  'POST /banners': row(ANY_SUPPLIER, async ({ supplier, staff }) => {
    await putBannersOnSale(staff);
    return { as: supplier, file: await photoFile(), fields: bannerFields() };
  }),
  'GET /banners/:id': row(ITS_SUPPLIER, on(createLiveBanner, 'supplier')),
  'PUT /banners/:id': row(ITS_SUPPLIER, on(createUnpaid, 'supplier', bannerFields())),
  'POST /banners/:id/pay': row(ITS_SUPPLIER, on(createUnpaid, 'supplier', SEEN)),
  'POST /banners/:id/check-payment': row(ITS_SUPPLIER, on(createAwaited, 'supplier')),
  'POST /banners/:id/end': row(ITS_SUPPLIER, on(createUnpaid, 'supplier')),
  'GET /banners/showing': row(ANY_BUYER, on(createLiveBanner, 'owner')),
  'POST /banners/:id/views': row(ANY_BUYER, on(createLiveBanner, 'owner')),
  'POST /banners/:id/taps': row(ANY_BUYER, on(createLiveBanner, 'owner')),
  'GET /staff/banners': staffOnly(on(createUnpaid, 'staff')),
  'GET /staff/banners/:id': staffOnly(on(createUnpaid, 'staff')),
  'POST /staff/banners/:id/confirm-payment': staffOnly(on(createAwaited, 'staff', SEEN)),
  'POST /staff/banners/:id/fail-payment': staffOnly(on(createAwaited, 'staff', REASON)),
  'POST /staff/banners/:id/approve': staffOnly(on(createPaidBanner, 'staff', SEEN)),
  'POST /staff/banners/:id/reject': staffOnly(on(createPaidBanner, 'staff', REASON)),
};
