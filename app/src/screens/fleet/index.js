export { FleetScreen } from './FleetScreen';
export { AddVesselScreen, EditVesselScreen } from './VesselFormScreen';
