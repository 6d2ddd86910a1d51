import type { JobStatus } from '../jobs/schema';
import type { Availability, Control } from '../locomotives/schema';
import type { Task } from '../tasks/schema';
import { TASK_STATUS_LABELS } from '../text/labels';
import type { WeightUnit } from '../units';

export const REPORT_TITLES = {
  locomotiveRoster: 'Locomotive roster',
  rollingStock: 'Rolling stock',
  jobList: 'Job list',
  jobSheet: 'Job sheet',
  locations: 'Locations summary',
  inventory: 'Inventory',
  forSale: 'For sale',
  shoppingList: 'Shopping list',
  tasks: 'Tasks',
  locomotiveCards: 'Locomotive cards',
  carCards: 'Car cards',
};

export type ReportType = keyof typeof REPORT_TITLES;

export const TASK_FILTER_LABELS = { NotDone: 'Not done', ...TASK_STATUS_LABELS };

/** An undefined filter selects every record. Each report reads only the filters that apply to it. */
export interface ReportFilters {
  availability?: Availability;
  control?: Control;
  carType?: string;
  jobStatus?: JobStatus;
  /** Undefined selects the Ready jobs. */
  jobId?: string;
  /** Null selects the items without a category. */
  categoryId?: string | null;
  taskStatus?: keyof typeof TASK_FILTER_LABELS;
  priority?: Task['priority'];
}

export interface ReportRequest {
  type: ReportType;
  filters?: ReportFilters;
  includesPhotos?: boolean;
  /** Defaults to the preferred unit. */
  weightUnit?: WeightUnit;
}
