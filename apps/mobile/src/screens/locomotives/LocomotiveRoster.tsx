import { useNavigation } from '@react-navigation/native';
import {
  getLocomotiveCounts,
  listLocomotives,
  LOCOMOTIVE_SORTS,
} from '@yardbook/core/locomotives/queries';
import { AVAILABILITIES, type Availability } from '@yardbook/core/locomotives/schema';
import { AVAILABILITY_LABELS } from '@yardbook/core/text/labels';
import { useState } from 'react';
import { z } from 'zod';
import { NoMatchesView } from '../../components/NoMatchesView';
import { PagedRecordList } from '../../components/PagedRecordList';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { useSetting } from '../../data/settingsCache';
import { useToday } from '../../data/useToday';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipBar } from '../../ui/ChipBar';
import { ContentColumn } from '../../ui/ContentColumn';
import { EmptyView } from '../../ui/EmptyView';
import { LocomotiveDrawing } from '../../ui/LocomotiveDrawing';
import { createOptions } from '../../ui/options';
import { RoundButton } from '../../ui/RoundButton';
import { SearchField } from '../../ui/SearchField';
import { SortButton } from '../../ui/SortButton';
import { RosterSegmentedControl } from '../roster/RosterSegmentedControl';
import { LocomotiveCard } from './LocomotiveCard';

const sortSchema = z.enum(LOCOMOTIVE_SORTS);
const SORT_OPTIONS = createOptions(LOCOMOTIVE_SORTS, {
  road: 'Road name',
  number: 'Road number',
  model: 'Model',
  address: 'DCC address',
  newest: 'Newest first',
});

export function LocomotiveRoster() {
  const navigation = useNavigation();
  const { formatCount, formatNumber } = useFormatter();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [availability, setAvailability] = useState<Availability>();
  const [hasSharedAddress, setHasSharedAddress] = useState(false);
  const [sort, setSort] = useSetting('locomotiveSort', sortSchema, 'road');
  const filter = { today, search, availability, hasSharedAddress, sort };
  const { data: counts } = useDatabaseQuery(['locomotiveCounts'], getLocomotiveCounts);
  const hasLocomotives = counts !== undefined && counts.totalCount > 0;

  const addLocomotive = () => navigation.navigate('LocomotiveEditor', {});

  function clearFilters() {
    setSearch('');
    setAvailability(undefined);
    setHasSharedAddress(false);
  }

  return (
    <Screen
      title="Roster"
      subtitle={
        hasLocomotives
          ? `${formatCount(counts.totalCount, 'locomotive')} · ${formatNumber(counts.availableCount)} available`
          : undefined
      }
      isTab
      actions={
        <RoundButton icon="plus" label="New locomotive" variant="primary" onPress={addLocomotive} />
      }
    >
      <ContentColumn>
        <RosterSegmentedControl />
        {hasLocomotives && (
          <>
            <SearchField
              value={search}
              onChange={setSearch}
              placeholder="Road, number, model or address"
            >
              <SortButton options={SORT_OPTIONS} value={sort} onChange={setSort} />
            </SearchField>
            <ChipBar>
              <Chip
                role="radio"
                label="All"
                isSelected={!availability}
                onPress={() => setAvailability(undefined)}
              />
              {AVAILABILITIES.map((value) => (
                <Chip
                  key={value}
                  role="radio"
                  label={AVAILABILITY_LABELS[value]}
                  isSelected={value === availability}
                  onPress={() => setAvailability(value)}
                />
              ))}
              {(counts.sharedAddressCount > 0 || hasSharedAddress) && (
                <Chip
                  role="checkbox"
                  label="Shared address"
                  isSelected={hasSharedAddress}
                  onPress={() => setHasSharedAddress(!hasSharedAddress)}
                />
              )}
            </ChipBar>
          </>
        )}
      </ContentColumn>
      <PagedRecordList
        queryKey={['locomotives', filter]}
        readPage={(database, page) => listLocomotives(database, filter, page)}
        filter={filter}
        appearance="cards"
        renderRow={(locomotive) => <LocomotiveCard locomotive={locomotive} />}
        emptyView={
          hasLocomotives ? (
            <NoMatchesView onClearFilters={clearFilters} />
          ) : (
            <EmptyView
              picture={{ drawing: <LocomotiveDrawing width={260} color="outline" showsTrack /> }}
              title="Add your first locomotive"
            >
              <Button label="Add locomotive" onPress={addLocomotive} />
              <Button
                label="Import a roster"
                variant="link"
                onPress={() => navigation.navigate('Import', { target: 'locomotives' })}
              />
            </EmptyView>
          )
        }
      />
    </Screen>
  );
}
