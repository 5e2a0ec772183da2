export const fleet = {
  load: () => import('../../screens/fleet'),
  screens: {
    Fleet: { path: 'fleet', menu: { icon: 'boat', tabFor: ['owner'] } },
    AddVessel: { path: 'fleet/new', parent: 'Fleet' },
    EditVessel: { path: 'fleet/:id/edit', parent: 'Fleet' },
  },
  records: { vessel: 'EditVessel' },
};
