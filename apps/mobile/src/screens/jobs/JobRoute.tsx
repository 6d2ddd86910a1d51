import type { JobListRow } from '@yardbook/core/jobs/queries';
import { joinParts } from '@yardbook/core/text/joinParts';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Stack';

/** The start and end of a job, joined by a line. */
export function JobRoute({ job }: { job: JobListRow }) {
  const styles = useStyles();
  const start = joinParts([job.startLocationName, job.startTrackName], ', ');
  const end = joinParts([job.endLocationName, job.endTrackName], ', ');
  return (
    <View accessible role="group" aria-label={`From ${start} to ${end}`}>
      <Row gap="md">
        <AppText variant="label" numberOfLines={2} style={styles.locationName}>
          {job.startLocationName}
        </AppText>
        <View style={styles.connector}>
          <View style={[styles.marker, styles.startMarker]} />
          <View style={styles.line} />
          <View style={[styles.marker, styles.endMarker]} />
        </View>
        <AppText variant="label" numberOfLines={2} style={[styles.locationName, styles.endText]}>
          {job.endLocationName}
        </AppText>
      </Row>
      {(job.startTrackName !== null || job.endTrackName !== null) && (
        <Row gap="xl">
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.track}>
            {job.startTrackName}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={[styles.track, styles.endText]}
          >
            {job.endTrackName}
          </AppText>
        </Row>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  locationName: { flexShrink: 1, maxWidth: '42%', fontSize: 14 },
  track: { flex: 1 },
  endText: { textAlign: 'right' },
  connector: { flexGrow: 1, minWidth: spacing.xxl, flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2, backgroundColor: colors.iconMuted },
  marker: { width: 10, height: 10, borderRadius: radii.full },
  startMarker: { borderWidth: 2, borderColor: colors.iconMuted },
  endMarker: { backgroundColor: colors.primary },
}));
