const MB = 1024 * 1024;

/** Every stated limit, so that the app, the server and their messages agree. */
export const LIMITS = {
  requestLines: 2000,
  quotingSuppliers: 30,
  quantityBelow: 10 ** 7,
  rateBelow: 10 ** 7,
  unitPriceBelow: 10 ** 9,
  payableBelow: 10 ** 12,
  documentBytes: 20 * MB,
  spreadsheetBytes: 5 * MB,
  spreadsheetUnpackedBytes: 50 * MB,
  spreadsheetRows: 5000,
  catalogueRows: 200_000,
  jsonBodyBytes: 2 * MB,
  socketFrameBytes: 16 * 1024,
  pageSize: 200,
  passwordCharacters: 10,
  failedSignIns: 10,
  failedSignInMinutes: 15,
  signUpsPerHour: 200,
  idempotencyDays: 90,
};
