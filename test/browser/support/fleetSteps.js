import { expect } from '@playwright/test';
import { button, choose, fill, pickDay, press } from './actions.js';

export async function submitVesselForm(page, { name, imo, type, deadweight }) {
  await fill(page, 'Vessel name', name);
  await fill(page, 'IMO number', imo);
  await choose(page, 'Type', type);
  await choose(page, 'Flag', 'Norway');
  await fill(page, 'Deadweight', deadweight);
  await press(page, 'Save vessel');
}

/** On a vessel's page, opens its call at `portName` and picks a new day for the ETA, which takes the ETD along. */
export async function pickNewEta(page, portName, day) {
  await press(page, new RegExp(`^${portName}`));
  await pickDay(page, 'ETA', day);
}

export async function savePortCall(page) {
  await press(page, 'Save port call');
  await expect(button(page, 'Save port call')).toBeHidden();
}

/** Starts and ends on the vessel's page. */
export async function movePortCall(page, portName, day) {
  await pickNewEta(page, portName, day);
  await savePortCall(page);
}
