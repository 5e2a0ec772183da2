import { removeDocuments } from '#features/documents/commands/removeDocuments.js';
import { announceChange } from '#platform/realtime/publish.js';
import { buyingSide } from '../policy.js';
import { lockRfq } from './lockRfq.js';

export async function deleteDraft(actor, id) {
  const rfq = await lockRfq(actor, id, 'delete');
  await removeDocuments({ parentType: 'rfq', parentId: id });
  await rfq.destroy();
  await announceChange(buyingSide(rfq), 'rfq', id);
}
