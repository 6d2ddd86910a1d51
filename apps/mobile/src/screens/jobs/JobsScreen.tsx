import { useNavigation } from '@react-navigation/native';
import { getJobCounts, listJobs } from '@yardbook/core/jobs/queries';
import type { JobStatus } from '@yardbook/core/jobs/schema';
import { useState } from 'react';
import { NoMatchesView } from '../../components/NoMatchesView';
import { PagedRecordList } from '../../components/PagedRecordList';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipBar } from '../../ui/ChipBar';
import { ContentColumn } from '../../ui/ContentColumn';
import { EmptyView } from '../../ui/EmptyView';
import { RoundButton } from '../../ui/RoundButton';
import { SearchField } from '../../ui/SearchField';
import { JobCard } from './JobCard';
import { JobsMenu } from './JobsMenu';

const STATUS_FILTERS = [undefined, 'Active', 'Ready', 'Draft', 'Done'] as const;
const MIN_SEARCHABLE_JOB_COUNT = 8;

export function JobsScreen() {
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<JobStatus>();
  const filter = { search, status };
  const { data: counts } = useDatabaseQuery(['jobCounts'], getJobCounts);
  const hasJobs = counts !== undefined && counts.totalCount > 0;

  const addJob = () => navigation.navigate('JobEditor', {});

  function clearFilters() {
    setSearch('');
    setStatus(undefined);
  }

  return (
    <Screen
      title="Jobs"
      subtitle={
        hasJobs
          ? `${formatNumber(counts.activeCount)} active · ${formatNumber(counts.readyCount)} ready`
          : undefined
      }
      isTab
      actions={
        <>
          <RoundButton icon="plus" label="New job" variant="primary" onPress={addJob} />
          {counts && <JobsMenu totalCount={counts.totalCount} doneCount={counts.doneCount} />}
        </>
      }
    >
      {hasJobs && (
        <ContentColumn>
          {(counts.totalCount >= MIN_SEARCHABLE_JOB_COUNT || search !== '') && (
            <SearchField value={search} onChange={setSearch} placeholder="Job or location" />
          )}
          <ChipBar>
            {STATUS_FILTERS.map((value) => (
              <Chip
                key={value ?? 'All'}
                role="radio"
                label={value ?? 'All'}
                isSelected={value === status}
                onPress={() => setStatus(value)}
              />
            ))}
          </ChipBar>
        </ContentColumn>
      )}
      <PagedRecordList
        queryKey={['jobs', filter]}
        readPage={(database, page) => listJobs(database, filter, page)}
        filter={filter}
        appearance="cards"
        renderRow={(job) => <JobCard job={job} />}
        emptyView={
          hasJobs ? (
            <NoMatchesView onClearFilters={clearFilters} />
          ) : (
            <EmptyView picture="clipboard-text-outline" title="Plan your first job">
              <Button label="Add job" onPress={addJob} />
            </EmptyView>
          )
        }
      />
    </Screen>
  );
}
