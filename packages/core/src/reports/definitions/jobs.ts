import { groupByKey } from '../../arrays';
import {
  getJobDetail,
  listJobs,
  listJobSteps,
  type JobDetail,
  type JobListRow,
} from '../../jobs/queries';
import { getLabeledKeysByLocomotive } from '../../locomotives/functionMaps';
import { joinParts } from '../../text/joinParts';
import { AVAILABILITY_LABELS, formatControl, formatLocomotiveName } from '../../text/labels';
import { formatFilter, type ReportContent, type ReportSource } from '../content';
import { BLANK_LINE, CHECKBOX_LINE } from '../engine/lines';
import { defineTable, type Column, type Table } from '../engine/table';

type JobLocomotive = JobDetail['locomotives'][number];

export async function loadJobList(source: ReportSource): Promise<ReportContent> {
  const { database, formatter, filters } = source;
  const jobs = await listJobs(database, { status: filters.jobStatus });
  const table = defineTable<JobListRow>({
    columns: [
      { heading: 'Job', width: 170, style: 'strong', getText: (job) => job.name },
      { heading: 'Status', width: 60, getText: (job) => job.status },
      {
        heading: 'From',
        getText: (job) => job.startLocationName,
        getDetail: (job) => job.startTrackName,
      },
      {
        heading: 'To',
        getText: (job) => job.endLocationName,
        getDetail: (job) => job.endTrackName,
      },
      {
        heading: 'Locomotives',
        getText: (job) => job.locomotives.map(formatLocomotiveName).join('\n'),
      },
      {
        heading: 'Steps',
        width: 48,
        align: 'right',
        getText: (job) => formatter.formatNumber(job.stepCount),
      },
    ],
    groups: [{ records: jobs }],
    getNote: (job) => job.description,
  });
  return {
    recordCount: jobs.length,
    summary: formatter.formatCount(jobs.length, 'job'),
    sections: [{ subtitle: formatFilter('Status', filters.jobStatus), tables: [table] }],
  };
}

/** As `getJobDetail` for every Ready job, in a fixed number of queries. */
async function listReadyJobDetails({ database }: ReportSource): Promise<JobDetail[]> {
  const jobs = await listJobs(database, { status: 'Ready' });
  const steps = await listJobSteps(
    database,
    jobs.map((job) => job.id),
  );
  const stepsByJobId = groupByKey(steps, (step) => step.jobId);
  const keysByLocomotiveId = await getLabeledKeysByLocomotive(
    database,
    jobs.flatMap((job) => job.locomotives.map((locomotive) => locomotive.id)),
  );
  return jobs.map((job) => ({
    ...job,
    steps: stepsByJobId.get(job.id) ?? [],
    locomotives: job.locomotives.map((locomotive) => ({
      ...locomotive,
      labeledKeys: keysByLocomotiveId.get(locomotive.id) ?? [],
    })),
  }));
}

/** No-break spaces keep each key on one line with its label. */
function formatKeys({ labeledKeys }: JobLocomotive): string {
  return labeledKeys
    .map(({ key, label }) => `F${key} ${label}`.replaceAll(' ', '\u00a0'))
    .join('\u00a0· ');
}

const ROUTE_COLUMNS: Column<JobDetail>[] = [
  { heading: 'From', style: 'subheading', getText: (job) => job.startLocationName },
  { heading: 'Track', style: 'large', getText: (job) => job.startTrackName },
  { heading: 'To', style: 'subheading', getText: (job) => job.endLocationName },
  { heading: 'Track', style: 'large', getText: (job) => job.endTrackName },
];

const LOCOMOTIVE_COLUMNS: Column<JobLocomotive>[] = [
  {
    heading: 'Locomotive',
    width: 150,
    style: 'subheading',
    getText: formatLocomotiveName,
    getDetail: ({ model, availability }) =>
      joinParts([model, availability !== 'Available' && AVAILABILITY_LABELS[availability]]),
  },
  { heading: 'Address', width: 100, style: 'subheading', getText: formatControl },
  { heading: 'Function keys', getText: formatKeys },
];

const STEP_COLUMNS: Column<{ number: number; text: string }>[] = [
  { heading: 'Done', width: 40, getGraphic: () => CHECKBOX_LINE },
  { heading: 'Step', width: 40, style: 'subheading', getText: (step) => String(step.number) },
  { heading: 'Instructions', style: 'large', getText: (step) => step.text },
];

const CREW_TABLE = defineTable({
  columns: [
    { heading: 'Conductor' },
    { heading: 'Engineer' },
    { heading: 'Date', width: 100 },
    { heading: 'Time out', width: 90 },
    { heading: 'Time in', width: 90 },
  ].map((column) => ({ ...column, getGraphic: () => BLANK_LINE })),
  groups: [{ records: [null] }],
});

function createJobTables(job: JobDetail): Table[] {
  const steps = job.steps.map(({ text }, index) => ({ number: index + 1, text }));
  return [
    defineTable({
      columns: [{ heading: '', style: 'heading', getText: () => job.name }],
      groups: [{ records: [job] }],
      getNote: () => job.description,
      noteStyle: 'large',
    }),
    defineTable({ columns: ROUTE_COLUMNS, groups: [{ records: [job] }] }),
    defineTable({ columns: LOCOMOTIVE_COLUMNS, groups: [{ records: job.locomotives }] }),
    defineTable({ columns: STEP_COLUMNS, groups: [{ records: steps }] }),
    CREW_TABLE,
  ];
}

export async function loadJobSheets(source: ReportSource): Promise<ReportContent> {
  const { jobId } = source.filters;
  const chosenJob = jobId === undefined ? undefined : await getJobDetail(source.database, jobId);
  const jobs = chosenJob ? [chosenJob] : await listReadyJobDetails(source);
  return {
    recordCount: jobs.length,
    summary: source.formatter.formatCount(jobs.length, 'job'),
    subject: chosenJob?.name,
    sections: jobs.map((job) => ({
      subtitle: joinParts([formatFilter('Status', job.status), formatFilter('Job', job.name)]),
      tables: createJobTables(job),
    })),
  };
}
