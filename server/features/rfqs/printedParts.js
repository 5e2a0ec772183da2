// The parties and port call facts that the PDFs of a request, a quote, an order and its documents share.
import { countryName } from '#domain/countries.js';
import { displayLocalTime } from '#domain/days.js';
import { Company } from '#models/accounts.js';

export const presentPdfAddressee = (label, party) => ({
  label,
  name: party.name,
  lines: [
    party.address,
    party.countryName,
    party.taxNumber && `Tax number ${party.taxNumber}`,
    party.email,
    party.phone,
  ],
});

/** Reads a company's current details as a PDF party. `withContact` adds its e-mail address and phone number. */
export async function readPrintedCompany(label, id, { withContact = true } = {}) {
  const { name, address, countryCode, taxNumber, email, phone } = await Company.findByPk(id);
  const contact = withContact ? { email, phone } : {};
  return presentPdfAddressee(label, { name, address, countryName: countryName(countryCode), taxNumber, ...contact });
}

export const presentPdfVessel = (label, { name, imo }, portName) => ({ label, name, lines: [`IMO ${imo}`, portName] });

/** Facts of the tied port call, unless the ship now calls elsewhere. */
export function presentPdfPortCall({ port, portCall }) {
  if (portCall?.port !== port) return [];
  return [
    { label: 'ETA', value: displayLocalTime(portCall.eta) },
    { label: 'ETD', value: displayLocalTime(portCall.etd) },
    { label: 'Berth', value: portCall.berth },
    { label: 'Agent', value: [portCall.agent, portCall.agentPhone].filter(Boolean).join('\n') },
  ];
}
