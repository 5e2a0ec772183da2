export { ConsultationScreen } from './ConsultationScreen';
export { ConsultationsScreen } from './ConsultationsScreen';
export { NewConsultationScreen } from './NewConsultationScreen';
