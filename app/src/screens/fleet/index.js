export { FleetScreen } from './FleetScreen';
export { ImportFleetScreen } from './import/ImportFleetScreen';
export { PortCallScreen } from './PortCallScreen';
export { VesselScreen } from './vessel/VesselScreen';
export { AddVesselScreen, EditVesselScreen } from './VesselFormScreen';
