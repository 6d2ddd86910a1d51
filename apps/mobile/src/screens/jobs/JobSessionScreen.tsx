import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { JobDetail } from '@yardbook/core/jobs/queries';
import { useCallback } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/screenMap';
import { useServices } from '../../services/ServicesContext';
import type { SheetAction } from '../../ui/ActionSheet';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { OverflowMenu } from '../../ui/OverflowMenu';
import { RoundButton } from '../../ui/RoundButton';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScrollContent } from '../../ui/ScrollContent';
import { Fill, Row } from '../../ui/Stack';
import { SessionLocomotiveCard } from './SessionLocomotiveCard';
import { SessionStep, type StepState } from './SessionStep';
import { SessionSummary } from './SessionSummary';
import { useJobSession } from './useJobSession';
import { useSessionActions } from './useSessionActions';

interface SessionProps {
  job: JobDetail;
  onStepChange: (stepId: string, isCompleted: boolean) => void;
}

function Session({ job, onStepChange }: SessionProps) {
  const navigation = useNavigation();
  const { requestComplete, requestStop } = useSessionActions();
  const currentStep = job.steps.find((step) => step.completedAt === null);
  const menuActions: SheetAction[] = [
    {
      label: 'Edit job',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('JobEditor', { id: job.id }),
    },
    { label: 'Stop session', icon: 'stop-circle-outline', onPress: () => requestStop(job.id) },
  ];

  function getStepState(step: JobDetail['steps'][number]): StepState {
    if (step.completedAt !== null) return 'completed';
    return step === currentStep ? 'current' : 'upcoming';
  }

  return (
    <>
      <ScrollContent>
        <SessionSummary job={job} />
        {job.description !== null && <AppText color="textSecondary">{job.description}</AppText>}
        <ListGroup>
          {job.steps.map((step) => (
            <SessionStep
              key={step.id}
              id={step.id}
              text={step.text}
              state={getStepState(step)}
              onChange={onStepChange}
            />
          ))}
        </ListGroup>
        {job.locomotives.map((locomotive) => (
          <SessionLocomotiveCard key={locomotive.id} locomotive={locomotive} />
        ))}
      </ScrollContent>
      <ScreenFooter>
        <Row>
          <OverflowMenu title={job.name} actions={menuActions} />
          <Fill>
            <Button label="Complete" onPress={() => requestComplete(job.id)} />
          </Fill>
        </Row>
      </ScreenFooter>
    </>
  );
}

/** Closes itself once the job is no longer Active, whether that changed here or in the editor. */
export function JobSessionScreen({ route }: RouteProps<{ id: string }>) {
  const { id } = route.params;
  const navigation = useNavigation();
  const { keepScreenAwake } = useServices();
  const { query, changeStep, hasEnded } = useJobSession(id);

  useFocusEffect(useCallback(() => keepScreenAwake(), [keepScreenAwake]));
  useFocusEffect(
    useCallback(() => {
      if (hasEnded) navigation.goBack();
    }, [hasEnded, navigation]),
  );

  return (
    <Screen
      title={query.data?.name ?? 'Session'}
      actions={
        <RoundButton
          icon="printer-outline"
          label="Print job sheet"
          onPress={() => navigation.navigate('JobSheet', { jobId: id })}
        />
      }
    >
      <QueryView query={query}>
        {(job) => <Session job={job} onStepChange={changeStep} />}
      </QueryView>
    </Screen>
  );
}
