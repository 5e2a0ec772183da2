import { useMemo } from 'react';
import { useDraft } from '../offline/useDraft';
import { useSession } from '../session/session';

/** The business `roles` that this user may work in, and the `role` whose Home and tabs are shown. Crew have `crew`. */
export function useRole() {
  const isCrew = useSession(({ user }) => user?.companyRole === 'crew');
  const companyRoles = useSession(({ company }) => company?.roles);
  const [chosen, setRole] = useDraft('role', null);
  const roles = useMemo(() => (isCrew ? ['crew'] : (companyRoles ?? [])), [isCrew, companyRoles]);
  return { role: roles.includes(chosen) ? chosen : roles[0], roles, setRole };
}
