import type { JobDetail } from '@yardbook/core/jobs/queries';
import { formatDccAddress, formatLocomotiveName } from '@yardbook/core/text/labels';
import { memo } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { describeAvailability } from './availability';

export const SessionLocomotiveCard = memo(function SessionLocomotiveCard({
  locomotive,
}: {
  locomotive: JobDetail['locomotives'][number];
}) {
  const styles = useStyles();
  const { dccAddress, isLongAddress, labeledKeys } = locomotive;
  return (
    <Card style={styles.card}>
      <Row wraps>
        <View style={styles.name}>
          <AppText variant="title">{formatLocomotiveName(locomotive)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {locomotive.model}
          </AppText>
        </View>
        <Row>
          {dccAddress !== null && (
            <AppText variant="caption" color="textSecondary">
              Address
            </AppText>
          )}
          <AppText variant="heading" isTabular>
            {dccAddress === null ? 'DC' : formatDccAddress(dccAddress, isLongAddress)}
          </AppText>
        </Row>
      </Row>
      {locomotive.availability !== 'Available' && (
        <Banner tone="caution" message={`${describeAvailability(locomotive)}.`} />
      )}
      {labeledKeys.length > 0 && (
        <Row wraps style={styles.keys}>
          {labeledKeys.map(({ key, label }) => (
            <View key={key} style={styles.key}>
              <AppText variant="caption">
                <AppText variant="label">F{key}</AppText> {label}
              </AppText>
            </View>
          ))}
        </Row>
      )}
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1 },
  keys: { rowGap: spacing.sm },
  key: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.feature,
    backgroundColor: colors.surface,
  },
}));
