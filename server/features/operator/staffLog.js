import { StaffAction } from '#models/operator.js';
import { findRowPage, givenFilters } from '#platform/http/paging.js';
import { announceChange } from '#platform/realtime/publish.js';

/**
 * Notes what a staff member did, and refreshes the lists in every open console. The console reads the `action`
 * `banners.approved` as the text `log.approved` of the app's area `banners`. `subject` and `note` outlive accounts, so
 * they name no person or company: give the `companyId`.
 */
export async function logStaffAction({ userId }, action, { companyId, subject, note } = {}) {
  const { id } = await StaffAction.create({ userId, action, companyId, subject, note });
  await announceChange({ staff: true }, 'staff_action', id);
}

const presentAction = ({ id, action, subject, note, at, user, companyId, company }) => ({
  ...{ id, action, subject, note, at, companyId },
  by: user.name,
  companyName: company?.name ?? null,
});

export function listStaffActions({ companyId, ...page }) {
  const options = {
    where: givenFilters({ companyId }),
    include: ['user', 'company'].map((association) => ({ association, attributes: ['name'] })),
    order: ['at', 'id'].map((column) => [column, 'DESC']),
  };
  return findRowPage(StaffAction, page, options, (actions) => actions.map(presentAction));
}
