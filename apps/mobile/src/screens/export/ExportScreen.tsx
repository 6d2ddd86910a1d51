import { useNavigation } from '@react-navigation/native';
import type { Database } from '@yardbook/core/database/tables';
import { countExportable, type ExportRequest } from '@yardbook/core/export/exportRecords';
import { IMPORT_TARGETS, type ImportTarget } from '@yardbook/core/import/schema';
import { useState } from 'react';
import { IMPORT_TARGET_NAMES } from '../../components/importTargets';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyView } from '../../ui/EmptyView';
import { ListGroup } from '../../ui/ListGroup';
import { RadioItem } from '../../ui/RadioItem';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScrollContent } from '../../ui/ScrollContent';
import { useExport } from './useExport';

type TargetCounts = Awaited<ReturnType<typeof listTargetCounts>>;

function listTargetCounts(database: Database) {
  return Promise.all(
    IMPORT_TARGETS.map(async (target) => ({
      target,
      ...(await countExportable(database, target)),
    })),
  );
}

function ExportForm({
  counts,
  initialTarget,
}: {
  counts: TargetCounts;
  initialTarget: ImportTarget;
}) {
  const { formatCount } = useFormatter();
  const [target, setTarget] = useState(initialTarget);
  const [preferredFormat, setPreferredFormat] = useState<ExportRequest['format']>('csv');
  const photoCount = counts.find((count) => count.target === target)?.photoCount ?? 0;
  const format = photoCount > 0 ? preferredFormat : 'csv';
  const { startExport, isExporting } = useExport({ target, format });
  return (
    <>
      <ScrollContent>
        <ListGroup title="What to export">
          {counts.map((count) => {
            const { label, noun, icon } = IMPORT_TARGET_NAMES[count.target];
            return (
              <RadioItem
                key={count.target}
                icon={icon}
                title={label}
                detail={count.recordCount > 0 ? formatCount(count.recordCount, noun) : 'None yet'}
                disabled={count.recordCount === 0}
                isSelected={count.target === target}
                onPress={() => setTarget(count.target)}
              />
            );
          })}
        </ListGroup>
        <ListGroup title="Kind of file">
          <RadioItem
            icon="file-table-outline"
            title="Spreadsheet (CSV)"
            detail="Opens in Excel, Numbers and Google Sheets"
            isSelected={format === 'csv'}
            onPress={() => setPreferredFormat('csv')}
          />
          <RadioItem
            icon="folder-zip-outline"
            title="ZIP with photos"
            detail={
              photoCount > 0
                ? `The CSV and ${formatCount(photoCount, 'photo')}`
                : 'This list has no photos'
            }
            disabled={photoCount === 0}
            isSelected={format === 'zip'}
            onPress={() => setPreferredFormat('zip')}
          />
        </ListGroup>
        <AppText variant="caption" color="textSecondary">
          Yardbook can import either file again.
        </AppText>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={`Share ${format.toUpperCase()}`}
          icon="export-variant"
          isBusy={isExporting}
          onPress={() => startExport('share')}
        />
        <Button
          label="Save to a folder"
          variant="secondary"
          isDisabled={isExporting}
          onPress={() => startExport('directory')}
        />
      </ScreenFooter>
    </>
  );
}

export function ExportScreen() {
  const navigation = useNavigation();
  const countsQuery = useDatabaseQuery(['exportCounts'], listTargetCounts);
  return (
    <Screen title="Export">
      <QueryView query={countsQuery}>
        {(counts) => {
          const initialTarget = counts.find(({ recordCount }) => recordCount > 0)?.target;
          if (initialTarget) return <ExportForm counts={counts} initialTarget={initialTarget} />;
          return (
            <EmptyView
              picture="tray-arrow-up"
              title="Nothing to export yet"
              message="Add locomotives, cars, locations or inventory first."
            >
              <Button label="Import a list" onPress={() => navigation.navigate('Import')} />
            </EmptyView>
          );
        }}
      </QueryView>
    </Screen>
  );
}
