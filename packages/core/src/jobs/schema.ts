import { z } from 'zod';
import {
  createRequiredTextSchema,
  idSchema,
  optionalTextSchema,
  sortOrderSchema,
  textSchema,
  timestampSchema,
} from '../validation/fields';

export const JOB_STATUSES = ['Draft', 'Ready', 'Active', 'Done'] as const;

export const jobSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema('Enter a name for the job.'),
  description: optionalTextSchema,
  startLocationId: z.string().min(1, 'Choose where the job starts.'),
  startTrackId: idSchema.nullable(),
  endLocationId: z.string().min(1, 'Choose where the job ends.'),
  endTrackId: idSchema.nullable(),
  status: z.enum(JOB_STATUSES),
  sortOrder: sortOrderSchema,
  startedAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
});

export const jobStepSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  order: sortOrderSchema,
  text: textSchema.min(1),
  completedAt: timestampSchema.nullable(),
});

export const jobLocoSchema = z.object({ jobId: idSchema, locomotiveId: idSchema });

const editableJobSchema = jobSchema.pick({
  name: true,
  startLocationId: true,
  startTrackId: true,
  endLocationId: true,
  endTrackId: true,
  description: true,
});

export function omitBlankSteps<Step extends { text: string }>(steps: Step[]): Step[] {
  return steps.filter((step) => step.text.trim() !== '');
}

export const jobInputSchema = editableJobSchema.extend({
  locomotiveIds: z.array(idSchema),
  /** In order. A step keeps its `completedAt` for as long as it keeps its id. */
  steps: z.array(z.object({ id: idSchema, text: textSchema })).overwrite(omitBlankSteps),
});

export type JobStatus = (typeof JOB_STATUSES)[number];
export type Job = z.infer<typeof jobSchema>;
export type JobInput = z.infer<typeof jobInputSchema>;

export function createBlankJob(): JobInput {
  return {
    name: '',
    description: null,
    startLocationId: '',
    startTrackId: null,
    endLocationId: '',
    endTrackId: null,
    locomotiveIds: [],
    steps: [],
  };
}
