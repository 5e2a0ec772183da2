import { findDeliveryNotes } from '#features/orders/papers.js';
import { presentDeliveryNote } from '#features/orders/presenters/deliveryNote.js';

export async function readDeliveryNote(id) {
  const [note] = await findDeliveryNotes({ id });
  return presentDeliveryNote(note);
}
