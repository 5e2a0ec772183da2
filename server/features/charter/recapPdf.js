import { charterRoute } from '#domain/charter.js';
import { displayDay } from '#domain/days.js';
import { groupThousands } from '#domain/decimal.js';
import { Download } from '#platform/http/Download.js';
import { drawPdf } from '#platform/pdf/index.js';
import { readFixture } from './fixtureQueries.js';

const BASES = { per_day: 'per day', per_tonne: 'per tonne', lump_sum: 'lump sum' };
const STATUSES = { fixed: 'Fixed', completed: 'Completed', cancelled: 'Cancelled' };

const partyBlock = (label, company, { address, name, email, phone }) => ({
  label,
  name: company.name,
  lines: [address, company.countryName, name, email, phone],
});

export async function downloadRecap(actor, id) {
  const fixture = await readFixture(actor, id);
  const { vessel, contacts, cargoTonnes, durationDays, estimatedTotal } = fixture;
  const money = (amount) => `${fixture.currency} ${groupThousands(amount)}`;
  const body = await drawPdf({
    title: 'Fixture recap',
    subtitle: `${vessel.name} · ${charterRoute(fixture)}`,
    reference: fixture.reference,
    status: STATUSES[fixture.status],
    parties: [
      partyBlock('Owner', fixture.owner, contacts.owner),
      partyBlock('Charterer', fixture.charterer, contacts.charterer),
    ],
    facts: [
      { label: 'Vessel', value: vessel.name },
      { label: 'IMO number', value: vessel.imo },
      { label: 'Flag', value: vessel.flagName },
      { label: 'Deadweight', value: `${groupThousands(vessel.dwt)} t` },
      { label: 'Load port', value: fixture.loadPortName },
      { label: 'Discharge port', value: fixture.dischargePortName },
      { label: 'Laydays from', value: displayDay(fixture.laycanFrom) },
      { label: 'Cancelling', value: displayDay(fixture.laycanTo) },
      { label: 'Quantity', value: cargoTonnes && `${groupThousands(cargoTonnes)} t` },
      { label: 'Duration in days', value: durationDays && `About ${durationDays}` },
      { label: 'Rate', value: `${money(fixture.rate)} ${BASES[fixture.rateBasis]}` },
      { label: 'Estimated total', value: estimatedTotal && money(estimatedTotal) },
      { label: 'Fixed on', value: displayDay(fixture.fixedOn) },
    ],
    notes: [
      { label: 'Cargo', text: fixture.cargo },
      { label: 'Owner’s terms', text: fixture.terms },
      { label: 'Charterer’s notes', text: fixture.note },
      { label: 'Reason for cancelling', text: fixture.timeline.find(({ reason }) => reason)?.reason },
    ],
  });
  return new Download({ name: `Fixture recap ${fixture.reference}.pdf`, mime: 'application/pdf', body });
}
