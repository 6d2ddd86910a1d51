import Slider from '@react-native-community/slider';
import { MAX_STRAIGHTEN_DEGREES } from '@yardbook/core/photos/schema';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { COMPACT_FONT_SCALE_LIMIT, createStylesHook, radii, sizes } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Stack';

// The slider counts steps from 0, because it treats a `value` of 0 as unset.
const STEPS_PER_DEGREE = 4;
const CENTER_STEP = MAX_STRAIGHTEN_DEGREES * STEPS_PER_DEGREE;
const STEP_COUNT = 2 * CENTER_STEP;
const TICK_COUNT = 2 * MAX_STRAIGHTEN_DEGREES + 1;
/** Half the width of the invisible native thumb, whose center cannot reach the slider's ends. */
const RULER_INSET = 12;
const MARKER_WIDTH = 4;

interface StraightenSliderProps {
  degrees: number;
  onChange: (degrees: number) => void;
}

/** The platform's slider, drawn as a ruler with one tick for each degree. */
export function StraightenSlider({ degrees, onChange }: StraightenSliderProps) {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const step = CENTER_STEP + Math.round(degrees * STEPS_PER_DEGREE);

  function formatAngle(angle: number): string {
    if (angle === 0) return '0°';
    return `${angle > 0 ? '+' : '−'}${formatNumber(Math.abs(angle))}°`;
  }

  const renderLimit = (angle: number) => (
    <AppText
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
    >
      {formatAngle(angle)}
    </AppText>
  );

  return (
    <Column gap="xs">
      <View style={styles.readout}>
        <AppText variant="overline" color="textSecondary">
          Straighten
        </AppText>
        <AppText variant="heading" isTabular>
          {formatAngle(degrees)}
        </AppText>
      </View>
      <Row gap="xs">
        {renderLimit(-MAX_STRAIGHTEN_DEGREES)}
        <View style={styles.control}>
          <View style={styles.ruler}>
            {Array.from({ length: TICK_COUNT }, (_, index) => (
              <View
                key={index}
                style={[styles.tick, index === MAX_STRAIGHTEN_DEGREES && styles.centerTick]}
              />
            ))}
            <View style={[styles.marker, { left: `${(100 * step) / STEP_COUNT}%` }]} />
          </View>
          <Slider
            aria-label="Straighten"
            aria-valuemin={0}
            aria-valuemax={STEP_COUNT}
            aria-valuenow={step}
            aria-valuetext={formatAngle(degrees)}
            value={step}
            maximumValue={STEP_COUNT}
            step={1}
            tapToSeek
            onValueChange={(newStep) => onChange((newStep - CENTER_STEP) / STEPS_PER_DEGREE)}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            thumbTintColor="transparent"
            style={StyleSheet.absoluteFill}
          />
        </View>
        {renderLimit(MAX_STRAIGHTEN_DEGREES)}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  readout: { alignItems: 'center' },
  control: { flex: 1, height: sizes.touchTarget, paddingHorizontal: RULER_INSET },
  ruler: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tick: { width: 1, height: 12, backgroundColor: colors.iconMuted },
  centerTick: { height: 20, backgroundColor: colors.textPrimary },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: 30,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
