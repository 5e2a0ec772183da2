import { Op } from 'sequelize';
import { personalDetailsOf } from '#features/accounts/commands/changeUser.js';
import { countOthers } from '#features/colleagues/policy.js';
import { User } from '#models/accounts.js';

export async function readDeparture({ userId, companyId, companyRole }) {
  const user = { id: userId, companyId };
  const isLastUser = Boolean(companyId) && !(await countOthers(user));
  const isLastAdmin = companyRole === 'admin' && !isLastUser && !(await countOthers(user, { companyRole }));
  return { isLastUser, isLastAdmin };
}

/** False for an unknown `id`, so that a server with another database never makes a device erase unsent work. */
export const isUserDeleted = async (id) => (await User.count({ where: { id, deletedAt: { [Op.ne]: null } } })) > 0;

export const versionsOf = (user) => [personalDetailsOf(user), ...user.formerDetails];

/** `{name, email, phone}`, each a list of what the user has or had. An address that is now another's is left out. */
export async function readPersonalDetails(user) {
  const each = (field) => [
    ...new Set(
      versionsOf(user)
        .map((version) => version[field])
        .filter(Boolean),
    ),
  ];
  const otherUsers = await User.findAll({ where: { email: each('email'), id: { [Op.ne]: user.id } } });
  const isOwn = (email) => !otherUsers.some((otherUser) => otherUser.email === email);
  return { name: each('name'), email: each('email').filter(isOwn), phone: each('phone') };
}
