export const VESSEL_TYPES = [
  'bulk_carrier',
  'tanker',
  'gas_carrier',
  'container',
  'general_cargo',
  'ro_ro',
  'passenger',
  'offshore',
  'tug',
  'fishing',
  'yacht',
  'other',
];

export const VESSEL_STATUSES = ['active', 'idle', 'chartered'];

/** `chartered` is set and cleared by fixtures alone. */
export const HAND_SET_STATUSES = ['active', 'idle'];
