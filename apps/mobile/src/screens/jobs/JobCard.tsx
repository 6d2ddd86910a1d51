import { useNavigation } from '@react-navigation/native';
import type { JobListRow } from '@yardbook/core/jobs/queries';
import { formatLocomotiveName } from '@yardbook/core/text/labels';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { describeUnavailableLocomotives } from './availability';
import { JobRoute } from './JobRoute';
import { JobStatusBadge } from './JobStatusBadge';

export const JobCard = memo(function JobCard({ job }: { job: JobListRow }) {
  const navigation = useNavigation();
  const { formatCount, formatNumber } = useFormatter();
  const isActive = job.status === 'Active';
  const warning = describeUnavailableLocomotives(job.locomotives);
  const locomotiveNames = job.locomotives.map(formatLocomotiveName).join(', ');
  const locomotiveColor = warning ? 'cautionText' : 'textSecondary';
  const stepTotal = formatCount(job.stepCount, 'step');
  return (
    <Card
      onPress={() => navigation.navigate(isActive ? 'JobSession' : 'JobEditor', { id: job.id })}
      style={styles.card}
    >
      <Row>
        <AppText variant="title" numberOfLines={2} style={styles.flexibleText}>
          {job.name}
        </AppText>
        <JobStatusBadge status={job.status} />
      </Row>
      <JobRoute job={job} />
      <Divider />
      <Row gap="xs">
        <Icon name={warning ? 'alert-outline' : 'train'} size={16} color={locomotiveColor} />
        <AppText
          variant="caption"
          color={locomotiveColor}
          numberOfLines={2}
          style={styles.flexibleText}
        >
          {warning || locomotiveNames || 'No locomotive yet'}
        </AppText>
        {job.stepCount > 0 && (
          <AppText variant="caption" color="textSecondary" style={styles.stepCount}>
            {isActive ? `${formatNumber(job.completedStepCount)} of ${stepTotal}` : stepTotal}
          </AppText>
        )}
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: spacing.md },
  flexibleText: { flex: 1 },
  stepCount: { maxWidth: '40%', textAlign: 'right' },
});
