import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressText } from '../support/actions';
import { createTestApp, insertJob, insertLocomotive } from '../support/testApp';

/** An app with the Ready job "Mill Creek Turn", which has BN 2085 and two steps. */
export async function createJobApp(
  jobOverrides: Parameters<typeof insertJob>[1] = {},
  locomotiveOverrides: Parameters<typeof insertLocomotive>[1] = {},
) {
  const app = await createTestApp();
  const locomotiveId = await insertLocomotive(app.context, locomotiveOverrides);
  const jobId = await insertJob(app.context, {
    locomotiveIds: [locomotiveId],
    stepTexts: ['Couple', 'Depart'],
    ...jobOverrides,
  });

  async function openJobs() {
    await app.launchApp();
    await openTab('Jobs');
  }

  async function openJob() {
    await openJobs();
    await pressText('Mill Creek Turn');
  }

  return { ...app, jobId, locomotiveId, openJobs, openJob };
}

export async function runAccessibilityAction(role: string, name: RegExp, actionName: string) {
  fireEvent(await screen.findByRole(role, { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
