import { Op } from 'sequelize';
import { countOf } from '#domain/countOf.js';
import { displayDay, todayIn } from '#domain/days.js';
import { portName } from '#domain/ports.js';
import { problemsBeforeSend } from '#domain/rfqs.js';
import { tradingAs } from '#features/accounts/queries.js';
import { notify } from '#features/notifications/notify.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { Company } from '#models/accounts.js';
import { invalid } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { findRfqLines } from '../lines.js';
import { buyingSide } from '../policy.js';
import { findInvitedIds } from '../queries.js';
import { lockDraft } from './lockDraft.js';

async function findSuppliersAtPort({ port, buyerCompanyId }) {
  const suppliers = await Company.findAll({
    attributes: ['id'],
    where: { ...tradingAs('supplier'), id: { [Op.ne]: buyerCompanyId } },
    include: { association: 'supplyPorts', attributes: [], where: { port } },
  });
  return suppliers.map(({ id }) => id);
}

export async function sendRfq(actor, id, { version }) {
  const rfq = await lockDraft(actor, id, 'send', version);
  const problems = problemsBeforeSend({ ...rfq.get(), lines: await findRfqLines(id) }, todayIn(actor.timeZone));
  const [firstProblem] = Object.values(problems);
  if (firstProblem) throw invalid(firstProblem, problems);

  const invited = await findInvitedIds(id);
  await rfq.update({ status: 'sent', sentAt: new Date(), timeZone: actor.timeZone, openToAll: invited.length === 0 });
  await addToTimeline(id, actor, 'sent');
  await announceChange(buyingSide(rfq), 'rfq', id);

  const vessel = await rfq.getVessel();
  await notify(
    { companyIds: rfq.openToAll ? await findSuppliersAtPort(rfq) : invited },
    {
      kind: 'requests',
      title: `New request from ${actor.companyName}`,
      body: `${countOf(rfq.lineCount, 'line')} for ${vessel.name} at ${portName(rfq.port)}, required by ${displayDay(rfq.requiredBy)}.`,
      linkedType: 'rfq',
      linkedId: id,
    },
  );
  return rfq;
}
