import { displayLocalTime } from '#domain/days.js';
import { Company } from '#models/accounts.js';
import { presentAddressee } from './presenters/order.js';

export const printedAddressee = (label, { name, address, countryName, taxNumber }) => ({
  label,
  name,
  lines: [address, countryName, taxNumber && `Tax number ${taxNumber}`],
});

export const printedCompany = async (label, id) =>
  printedAddressee(label, presentAddressee(await Company.findByPk(id)));

export const printedVessel = (label, { name, imo }, portName) => ({ label, name, lines: [`IMO ${imo}`, portName] });

/** Facts of an order's port call, unless the ship now calls elsewhere. */
export function printedCall({ port, portCall }) {
  if (portCall?.port !== port) return [];
  return [
    { label: 'ETA', value: displayLocalTime(portCall.eta) },
    { label: 'ETD', value: displayLocalTime(portCall.etd) },
    { label: 'Berth', value: portCall.berth },
    { label: 'Agent', value: [portCall.agent, portCall.agentPhone].filter(Boolean).join('\n') },
  ];
}
