import type { LocomotiveInput } from '@yardbook/core/locomotives/schema';
import { joinParts } from '@yardbook/core/text/joinParts';
import { formatLocomotiveName } from '@yardbook/core/text/labels';
import { useWatch, type Control } from 'react-hook-form';
import { AvailabilityBadge } from '../../components/AvailabilityBadge';
import { useFormatter } from '../../data/preferences';
import { RecordSummary } from '../../ui/RecordSummary';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { LocomotiveThumbnail } from './LocomotiveThumbnail';

/** The head of the editor, which follows the form's current values. */
export function LocomotiveSummary({ control }: { control: Control<LocomotiveInput> }) {
  const { formatNumber } = useFormatter();
  const isNarrow = useIsNarrow();
  const [roadName, roadNumber, model, manufacturer, horsepower, availability, photos] = useWatch({
    control,
    name: [
      'roadName',
      'roadNumber',
      'model',
      'manufacturer',
      'horsepower',
      'availability',
      'photos',
    ],
  });
  const description = joinParts([
    model,
    manufacturer,
    horsepower ? `${formatNumber(horsepower)} hp` : null,
  ]);
  return (
    <RecordSummary
      thumbnail={<LocomotiveThumbnail path={photos[0]?.thumbnailUri} width={isNarrow ? 88 : 112} />}
      name={formatLocomotiveName({ roadName, roadNumber }) || 'New locomotive'}
      description={description || 'No model yet'}
    >
      <AvailabilityBadge availability={availability} />
    </RecordSummary>
  );
}
