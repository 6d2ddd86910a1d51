import type { LocomotiveInput } from '@yardbook/core/locomotives/schema';
import { joinParts } from '@yardbook/core/text/joinParts';
import { formatLocomotiveName } from '@yardbook/core/text/labels';
import { useWatch, type Control } from 'react-hook-form';
import { AvailabilityBadge } from '../../components/AvailabilityBadge';
import { useFormatter } from '../../data/preferences';
import { AppText } from '../../ui/AppText';
import { Column, Fill, Row } from '../../ui/Stack';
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
    <Row gap="md">
      <LocomotiveThumbnail path={photos[0]?.thumbnailUri} width={isNarrow ? 88 : 112} />
      <Fill>
        <Column gap="xs">
          <AppText variant="heading" numberOfLines={2}>
            {formatLocomotiveName({ roadName, roadNumber }) || 'New locomotive'}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {description || 'No model yet'}
          </AppText>
          <Row>
            <AvailabilityBadge availability={availability} />
          </Row>
        </Column>
      </Fill>
    </Row>
  );
}
