import { saveVessel } from './saveVessel.js';

export const retireVessel = (vessel) => saveVessel(vessel, { deletedAt: new Date() });
