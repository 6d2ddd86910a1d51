import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { JobDetail } from '@yardbook/core/jobs/queries';
import { useCallback, useEffect, useRef } from 'react';
import { Dimensions, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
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

/** The fraction of the window's height, from its top, that the current step opens within. */
const CURRENT_STEP_WINDOW_FRACTION = 0.75;

/** Scrolls once, on mount, so that a resumed session opens with its current step in view. */
function useInitialScroll() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const currentStepRef = useRef<View>(null);
  useEffect(() => {
    currentStepRef.current?.measureInWindow((_x, top, _width, height) => {
      const maxBottom = Dimensions.get('window').height * CURRENT_STEP_WINDOW_FRACTION;
      scrollRef.current?.scrollTo({ y: Math.max(top + height - maxBottom, 0), animated: false });
    });
  }, []);
  return { scrollRef, currentStepRef };
}

interface SessionProps {
  job: JobDetail;
  onStepChange: (stepId: string, isCompleted: boolean) => void;
}

function Session({ job, onStepChange }: SessionProps) {
  const navigation = useNavigation();
  const { requestComplete, requestStop } = useSessionActions();
  const { scrollRef, currentStepRef } = useInitialScroll();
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
      <ScrollContent ref={scrollRef}>
        <SessionSummary job={job} />
        {job.description !== null && <AppText color="textSecondary">{job.description}</AppText>}
        <ListGroup>
          {job.steps.map((step) => (
            <SessionStep
              key={step.id}
              ref={step === currentStep ? currentStepRef : undefined}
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
