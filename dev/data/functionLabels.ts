// Index 0 is F1.

export const SOUND_FUNCTION_LABELS = [
  'Bell',
  'Horn',
  'Short horn',
  'Coupler',
  'Dynamic brake',
  'Ditch lights',
  'Dimmer',
  'Mute',
  'Engine start',
  'Notch up',
  'Notch down',
  'Air compressor',
];

export const LIGHTING_FUNCTION_LABELS = ['Beacon', 'Cab light', '', 'Dimmer'];
