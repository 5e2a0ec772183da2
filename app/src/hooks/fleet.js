import { vesselSchema } from '#domain/schemas/vessels.js';
import { HAND_SET_STATUSES } from '#domain/vessels.js';
import { useAppForm } from '../offline/useAppForm';
import { useWrite } from '../offline/useWrite';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { vesselsService } from '../services/vesselsService';

const NEW_VESSEL = { name: '', imo: '', type: null, flag: null, dwt: null, status: 'active' };

export const useVessels = (params) => useList(vesselsService.list(params));

export const useVessel = (id) => useRecord(vesselsService.get(id));

export const useSpend = (id) => useRecord(vesselsService.spend(id));

export const useAddVessels = () => useWrite(vesselsService.addMany);

export const useRemoveVessel = () => useWrite(vesselsService.remove);

/** Edits `vessel`, or without one adds a new vessel. */
export function useVesselForm(vessel, onDone) {
  const { name, imo, type, flag, dwt, status } = vessel ?? NEW_VESSEL;
  return useAppForm({
    schema: vesselSchema,
    defaultValues: { name, imo, type, flag, dwt, ...(HAND_SET_STATUSES.includes(status) && { status }) },
    write: (values, newId) => (vessel ? vesselsService.change(values, vessel.id) : vesselsService.add(values, newId)),
    onDone,
  });
}

/** Checks the particulars of an imported row, and saves nothing. */
export const useParticularsForm = ({ name, imo, type, flag, dwt }, onChecked) =>
  useAppForm({
    schema: vesselSchema,
    defaultValues: { name: name ?? '', imo: imo ?? '', type, flag, dwt },
    call: async (particulars) => onChecked(particulars),
  });
