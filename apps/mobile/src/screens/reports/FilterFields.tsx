import { listSuggestions } from '@yardbook/core/database/suggestions';
import { listJobs } from '@yardbook/core/jobs/queries';
import { JOB_STATUSES } from '@yardbook/core/jobs/schema';
import { AVAILABILITIES, CONTROLS } from '@yardbook/core/locomotives/schema';
import { TASK_FILTER_LABELS, type ReportFilters } from '@yardbook/core/reports/request';
import { TASK_PRIORITIES, TASK_STATUSES } from '@yardbook/core/tasks/schema';
import { AVAILABILITY_LABELS } from '@yardbook/core/text/labels';
import type { ComponentType } from 'react';
import { NO_CATEGORY_OPTION, useCategoryOptions } from '../../components/useCategoryOptions';
import { useDatabaseQuery } from '../../data/queries';
import { describeError } from '../../errors/describeError';
import { ChoiceField } from '../../ui/ChoiceField';
import { createOptions, type Option } from '../../ui/options';
import { OptionSheet } from '../../ui/OptionSheet';
import { SelectField } from '../../ui/SelectField';
import { useSheet } from '../../ui/useSheet';

/** The option value of an unset filter. No stored id or suggestion is empty. */
const ALL = '';

interface FilterProps<T extends string> {
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T | undefined) => void;
}

function ChoiceFilter<T extends string>({ label, options, value, onChange }: FilterProps<T>) {
  return (
    <ChoiceField<T | typeof ALL>
      label={label}
      options={[{ value: ALL, label: 'All' }, ...options]}
      value={value ?? ALL}
      onChange={(choice) => onChange(choice === ALL ? undefined : choice)}
    />
  );
}

function SheetFilter({
  label,
  allLabel,
  options,
  value = ALL,
  error,
  onChange,
}: FilterProps<string> & { allLabel: string; error: string | undefined }) {
  const { openSheet, sheetProps } = useSheet();
  const allOptions = [{ value: ALL, label: allLabel }, ...options];
  return (
    <>
      <SelectField
        label={label}
        valueLabel={allOptions.find((option) => option.value === value)?.label}
        placeholder={allLabel}
        error={error}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheetProps}
        title={label}
        options={allOptions}
        value={value}
        onChange={(choice) => onChange(choice === ALL ? undefined : choice)}
      />
    </>
  );
}

interface FilterFieldProps {
  filters: ReportFilters;
  /** Receives only the filter that changed. */
  onChange: (changes: ReportFilters) => void;
}

function CarTypeFilter({ filters, onChange }: FilterFieldProps) {
  const { data: carTypes = [], error } = useDatabaseQuery(['reports', 'carTypes'], (database) =>
    listSuggestions(database, 'carType'),
  );
  return (
    <SheetFilter
      label="Car type"
      allLabel="All types"
      options={createOptions(carTypes)}
      error={error ? describeError(error) : undefined}
      value={filters.carType}
      onChange={(carType) => onChange({ carType })}
    />
  );
}

function JobFilter({ filters, onChange }: FilterFieldProps) {
  const { data: jobs = [], error } = useDatabaseQuery(['reports', 'jobs'], (database) =>
    listJobs(database, {}),
  );
  return (
    <SheetFilter
      label="Job"
      allLabel="All Ready jobs"
      options={jobs.map((job) => ({ value: job.id, label: job.name, detail: job.status }))}
      error={error ? describeError(error) : undefined}
      value={filters.jobId}
      onChange={(jobId) => onChange({ jobId })}
    />
  );
}

function CategoryFilter({ filters: { categoryId }, onChange }: FilterFieldProps) {
  const { categoryOptions, errorMessage } = useCategoryOptions();
  return (
    <SheetFilter
      label="Category"
      allLabel="All categories"
      options={[...categoryOptions, NO_CATEGORY_OPTION]}
      error={errorMessage}
      value={categoryId === null ? NO_CATEGORY_OPTION.value : categoryId}
      onChange={(value) =>
        onChange({ categoryId: value === NO_CATEGORY_OPTION.value ? null : value })
      }
    />
  );
}

export const FILTER_FIELDS: Record<keyof ReportFilters, ComponentType<FilterFieldProps>> = {
  carType: CarTypeFilter,
  jobId: JobFilter,
  categoryId: CategoryFilter,
  availability: ({ filters, onChange }) => (
    <ChoiceFilter
      label="Availability"
      options={createOptions(AVAILABILITIES, AVAILABILITY_LABELS)}
      value={filters.availability}
      onChange={(availability) => onChange({ availability })}
    />
  ),
  control: ({ filters, onChange }) => (
    <ChoiceFilter
      label="Control"
      options={createOptions(CONTROLS)}
      value={filters.control}
      onChange={(control) => onChange({ control })}
    />
  ),
  jobStatus: ({ filters, onChange }) => (
    <ChoiceFilter
      label="Status"
      options={createOptions(JOB_STATUSES)}
      value={filters.jobStatus}
      onChange={(jobStatus) => onChange({ jobStatus })}
    />
  ),
  taskStatus: ({ filters, onChange }) => (
    <ChoiceFilter
      label="Status"
      options={createOptions(['NotDone', ...TASK_STATUSES] as const, TASK_FILTER_LABELS)}
      value={filters.taskStatus}
      onChange={(taskStatus) => onChange({ taskStatus })}
    />
  ),
  priority: ({ filters, onChange }) => (
    <ChoiceFilter
      label="Priority"
      options={createOptions(TASK_PRIORITIES)}
      value={filters.priority}
      onChange={(priority) => onChange({ priority })}
    />
  ),
};
