import type { FunctionMap } from './functionMaps';
import { FUNCTION_KEY_COUNT } from './schema';

// The labels follow JMRI's decoder definitions, not the makers' manuals. ESU has no preset,
// because its map depends on the sound project.

const MOMENTARY_LABELS = ['Horn', 'Whistle', 'Short horn', 'Short whistle'];

/** `labelsFromF2` is comma-separated. Every preset has F0 Headlight and F1 Bell. */
function createPreset(
  name: string,
  labelsFromF2: string,
): { name: string; functionMap: FunctionMap } {
  const labels = ['Bell', ...labelsFromF2.split(', ')];
  const functionKeys = Array.from({ length: FUNCTION_KEY_COUNT }, (_, index) => {
    const label = labels[index] ?? '';
    return { label, latching: label !== '' && !MOMENTARY_LABELS.includes(label) };
  });
  return { name, functionMap: { f0Label: 'Headlight', f0Latching: true, functionKeys } };
}

export const FUNCTION_MAP_PRESETS = [
  createPreset(
    'Tsunami2 diesel',
    'Horn, Short horn, Dynamic brake, RPM up, RPM down, Dimmer, Mute, Crossing signal, Straight to 8, Brake, Brake select, Coupler, Half speed',
  ),
  createPreset(
    'Tsunami2 steam',
    'Whistle, Short whistle, Cylinder cocks, Cutoff up, Cutoff down, Dimmer, Mute, Crossing signal, Blowdown, Brake, Brake select, Coupler, Half speed',
  ),
  createPreset(
    'TCS WOW diesel',
    'Horn, Short horn, Horn quill, Dynamic brake, Brake release, Train brake, Mute, Rotate horn/bell, Notch up, Notch down, Prime mover, Coupling, Uncoupling',
  ),
  createPreset(
    'TCS WOW steam',
    'Whistle, Short whistle, Whistle quill, Cylinder cocks, Brake release, Train brake, Mute, Rotate sound, Johnson bar up, Johnson bar down, Injector, Air pump, Blower',
  ),
  createPreset(
    'Paragon3 diesel',
    'Horn, Coupler, Compressor, RPM up, RPM down, Smoke, Mute/volume, Start/stop, Cooling fan, Air release, Brake set/release, Crossing horn, Station sounds',
  ),
  createPreset(
    'Paragon3 steam',
    'Whistle, Coupler, Air pump, Blowdown, Water fill, Smoke, Mute/volume, Start/stop, Shovel coal, Injector, Brake set/release, Crossing whistle, Passenger sounds',
  ),
  createPreset(
    'Digitrax SoundFX',
    'Horn, Coupler, Air features off, Dynamic brake, Notch up, Notch down, Mute, Brake squeal, Crossing horn, Handbrake',
  ),
];
