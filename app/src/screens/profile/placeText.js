import { t } from 'i18next';

/** "Admin", "Member" or "Crew of Polar Tern". */
export const placeText = ({ companyRole, vesselName }) =>
  companyRole === 'crew' ? t('profile:place.crewOf', { vessel: vesselName }) : t(`profile:place.${companyRole}`);
