import { createOptions } from '../../ui/options';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { LocomotiveRoster } from '../locomotives/LocomotiveRoster';
import { RollingStockRoster } from '../rollingStock/RollingStockRoster';
import { segmentSchema, useRosterSegment } from './useRosterSegment';

const SEGMENT_OPTIONS = createOptions(segmentSchema.options, {
  locomotives: 'Locomotives',
  rollingStock: 'Rolling Stock',
});

export function RosterScreen() {
  const [segment, setSegment] = useRosterSegment();
  const Roster = segment === 'locomotives' ? LocomotiveRoster : RollingStockRoster;
  return (
    <Roster
      segmentedControl={
        <SegmentedControl
          label="Equipment"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={setSegment}
        />
      }
    />
  );
}
