import { BUSINESS_ROLES } from '#domain/roles.js';
import {
  createCharterer,
  createColleague,
  createCompany,
  createForwarder,
  createOwner,
  createStaff,
  createSupplier,
  signedOut,
} from '#test/accounts.js';
import { createVessel } from '#test/vessels.js';

/** The order of a row's statuses. */
export const CALLERS = ['signedOut', 'stranger', 'rival', 'crew', 'wrongRole'];

/**
 * What each caller gets from a route, with 200 for any success. `arrange(cast)` gives the request:
 * `{as, params, query, body, file, fields}`, where `as` is who may rightly make it. It may also give `secrets`, texts
 * that no caller's answer may hold, and its own `wrongRole` or `rival`. With `changesCast` the cast is made afresh.
 */
export const row = (statuses, arrange, options) => ({ statuses, arrange, ...options });

export async function createCast() {
  const owner = await createOwner();
  const vessel = await createVessel(owner);
  return {
    owner,
    vessel,
    supplier: await createSupplier({ supplyPorts: ['SGSIN'] }),
    forwarder: await createForwarder(),
    charterer: await createCharterer(),
    staff: await createStaff(),

    signedOut: signedOut(),
    // Has every role, so that only the record's own guard can stop it.
    stranger: await createCompany(BUSINESS_ROLES, { name: 'Outsider Holdings' }),
    rival: await createSupplier({ name: 'Jurong Ship Stores', supplyPorts: ['SGSIN'] }),
    crew: await createColleague(owner, 'crew', vessel.id),
    wrongRole: await createCharterer({ name: 'Baltic Timber Traders' }),
  };
}
