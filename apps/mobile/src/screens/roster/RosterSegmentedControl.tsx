import { Keyboard } from 'react-native';
import { createOptions } from '../../ui/options';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { segmentSchema, useRosterSegment } from './useRosterSegment';

const SEGMENT_OPTIONS = createOptions(segmentSchema.options, {
  locomotives: 'Locomotives',
  rollingStock: 'Rolling Stock',
});

export function RosterSegmentedControl() {
  const [segment, setSegment] = useRosterSegment();
  return (
    <SegmentedControl
      label="Equipment"
      options={SEGMENT_OPTIONS}
      value={segment}
      onChange={(newSegment) => {
        // The hidden segment's search field would otherwise keep the focus.
        Keyboard.dismiss();
        setSegment(newSegment);
      }}
    />
  );
}
