import { Thumbnail } from '../../components/Thumbnail';
import { LocomotiveDrawing } from '../../ui/LocomotiveDrawing';

export function LocomotiveThumbnail({
  path,
  width,
}: {
  path: string | null | undefined;
  width: number;
}) {
  return (
    <Thumbnail
      path={path}
      width={width}
      height={Math.round(width * 0.7)}
      placeholder={<LocomotiveDrawing width={width * 0.86} color="iconMuted" />}
    />
  );
}
