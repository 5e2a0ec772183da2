export const consultations = {
  load: () => import('../../screens/consultations'),
  screens: {
    Consultations: { path: 'consultations', menu: { icon: 'calendar', for: ['everyone'], group: 'account' } },
    NewConsultation: { path: 'consultations/new', parent: 'Consultations' },
    Consultation: { path: 'consultations/:id', parent: 'Consultations' },
  },
  records: { consultation: 'Consultation' },
};
