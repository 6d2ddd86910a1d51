import { z } from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
} from '../validation/fields';

export const TASK_PRIORITIES = ['High', 'Medium', 'Low'] as const;
export const TASK_STATUSES = ['Open', 'InProgress', 'Done'] as const;

export const taskInputSchema = z.object({
  title: createRequiredTextSchema('Enter a title for the task.'),
  categoryId: idSchema.nullable(),
  priority: z.enum(TASK_PRIORITIES),
  dueDate: calendarDateSchema.nullable(),
});

export const taskSchema = taskInputSchema.extend({
  id: idSchema,
  startedAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
  status: z.enum(TASK_STATUSES),
});

export type TaskStatus = (typeof TASK_STATUSES)[number];
export type Task = z.infer<typeof taskSchema>;
export type TaskInput = z.infer<typeof taskInputSchema>;

export function createBlankTask(): TaskInput {
  return { title: '', categoryId: null, priority: 'Medium', dueDate: null };
}
