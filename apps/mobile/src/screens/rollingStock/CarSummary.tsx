import { joinParts } from '@yardbook/core/text/joinParts';
import { formatCarName } from '@yardbook/core/text/labels';
import { useWatch, type Control } from 'react-hook-form';
import { Thumbnail } from '../../components/Thumbnail';
import { Icon } from '../../ui/Icon';
import { RecordSummary } from '../../ui/RecordSummary';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { BoxcarDrawing } from './BoxcarDrawing';
import type { CarFormValues } from './carForm';
import { DEFAULT_CAR_ICON, getCarTypeIcon } from './carTypes';

/** The editor's header, rendered from the current form values. */
export function CarSummary({ control }: { control: Control<CarFormValues> }) {
  const thumbnailWidth = useIsNarrow() ? 88 : 112;
  const [reportingMark, number, carType, model, photos] = useWatch({
    control,
    name: ['reportingMark', 'number', 'carType', 'model', 'photos'],
  });
  const name = formatCarName({ reportingMark, number });
  const description = joinParts([carType, model]);
  const typeIcon = getCarTypeIcon(carType);
  const thumbnail = (
    <Thumbnail
      path={photos[0]?.thumbnailUri}
      width={thumbnailWidth}
      height={Math.round(thumbnailWidth * 0.7)}
      placeholder={
        typeIcon === DEFAULT_CAR_ICON ? (
          <BoxcarDrawing width={thumbnailWidth * 0.86} color="iconMuted" />
        ) : (
          <Icon name={typeIcon} size={thumbnailWidth * 0.6} color="iconMuted" />
        )
      }
    />
  );
  return (
    <RecordSummary
      thumbnail={thumbnail}
      name={name || 'New car'}
      description={description || (name ? 'No type yet' : 'Start with the mark and number')}
    />
  );
}
