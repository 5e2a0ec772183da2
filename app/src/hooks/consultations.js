import { consultationSchema } from '#domain/schemas/consultations.js';
import { deviceTimeZone } from '../device/timeZone';
import { useAppForm } from '../offline/useAppForm';
import { useSaveFile } from '../query/useFile';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { consultationsService } from '../services/consultationsService';
import { useConfirmedWrite } from './bids';

export const useFreeSlots = () => useRecord(consultationsService.slots());

export const useConsultations = () => useList(consultationsService.list());

export const useConsultation = (id) => useRecord(consultationsService.get(id));

export const useCancelConsultation = () => useConfirmedWrite(consultationsService.cancel);

export const useSaveCalendarFile = () => useSaveFile(consultationsService.getCalendarFile);

export const useConsultationForm = ({ topic = null, question = '' }, onDone) =>
  useAppForm({
    schema: consultationSchema,
    defaultValues: { topic, question, slot: '', timeZone: deviceTimeZone() },
    write: consultationsService.book,
    onDone,
  });
