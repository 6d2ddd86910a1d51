import { useNavigation } from '@react-navigation/native';
import type { LocomotiveListRow } from '@yardbook/core/locomotives/queries';
import { joinParts } from '@yardbook/core/text/joinParts';
import { formatControl, formatLocomotiveName } from '@yardbook/core/text/labels';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AvailabilityBadge } from '../../components/AvailabilityBadge';
import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Fill, Row } from '../../ui/Stack';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { LocomotiveThumbnail } from './LocomotiveThumbnail';

export const LocomotiveCard = memo(function LocomotiveCard({
  locomotive,
}: {
  locomotive: LocomotiveListRow;
}) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const badge = <AvailabilityBadge availability={locomotive.availability} />;
  return (
    <Card
      onPress={() => navigation.navigate('LocomotiveEditor', { id: locomotive.id })}
      style={styles.card}
    >
      <LocomotiveThumbnail path={locomotive.thumbnailUri} width={88} />
      <Fill>
        <AppText variant="title" numberOfLines={6}>
          {formatLocomotiveName(locomotive)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {joinParts([locomotive.model, locomotive.manufacturer])}
        </AppText>
        <Row gap="xs" wraps>
          <AppText variant="caption" color="textSecondary">
            {formatControl(locomotive)}
          </AppText>
          {locomotive.hasSound && (
            <View role="img" aria-label="Sound">
              <Icon name="volume-high" size={14} color="textSecondary" />
            </View>
          )}
        </Row>
        {locomotive.hasDueService ? (
          <Row gap="xs">
            <Icon name="wrench" size={14} color="cautionText" />
            <AppText variant="label" color="cautionText">
              Service due
            </AppText>
          </Row>
        ) : null}
        {isNarrow && <Row style={styles.stackedBadge}>{badge}</Row>}
      </Fill>
      {!isNarrow && badge}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  stackedBadge: { marginTop: spacing.xs },
});
