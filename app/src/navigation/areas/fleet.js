export const fleet = {
  load: () => import('../../screens/fleet'),
  screens: {
    Fleet: { path: 'fleet', menu: { icon: 'boat', tabFor: ['owner'] } },
    AddVessel: { path: 'fleet/new', parent: 'Fleet' },
    ImportFleet: { path: 'fleet/import', parent: 'Fleet' },
    Vessel: { path: 'fleet/:id', parent: 'Fleet' },
    EditVessel: { path: 'fleet/:id/edit', parent: 'Vessel' },
    PortCall: { path: 'fleet/:id/port-call/:callId?', parent: 'Vessel' },
  },
  records: { vessel: 'Vessel' },
};
