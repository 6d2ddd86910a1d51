import type { Availability } from '@yardbook/core/locomotives/schema';
import { AVAILABILITY_LABELS } from '@yardbook/core/text/labels';
import type { Tone } from '../theme';
import { StatusBadge } from '../ui/StatusBadge';

const AVAILABILITY_TONES: Record<Availability, Tone> = {
  Available: 'positive',
  InShop: 'caution',
  Stored: 'informative',
  Retired: 'neutral',
};

export function AvailabilityBadge({ availability }: { availability: Availability }) {
  return (
    <StatusBadge
      label={AVAILABILITY_LABELS[availability]}
      tone={AVAILABILITY_TONES[availability]}
    />
  );
}
