import { useNavigation } from '@react-navigation/native';
import {
  guessMapping,
  listUnmappedRequiredFields,
  needsSeparatorAnswer,
  type ImportMapping,
} from '@yardbook/core/import/mapping';
import {
  createSpreadsheetTable,
  HEADER_SEARCH_ROW_COUNT,
} from '@yardbook/core/import/readers/spreadsheet';
import { createReview } from '@yardbook/core/import/review';
import { IMPORT_TARGETS } from '@yardbook/core/import/schema';
import { joinParts } from '@yardbook/core/text/joinParts';
import { useEffect, useState } from 'react';
import { IMPORT_TARGET_NAMES } from '../../components/importTargets';
import { Screen } from '../../components/Screen';
import { useOperationMutation } from '../../data/mutations';
import { useFormatter } from '../../data/preferences';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScrollContent } from '../../ui/ScrollContent';
import { SwitchField } from '../../ui/SwitchField';
import { ColumnList } from './ColumnList';
import {
  endImportSession,
  setImportSession,
  useImportSession,
  type ImportSession,
} from './importSession';
import { MappingQuestions } from './MappingQuestions';
import { OptionField } from './OptionField';
import { StepProgress } from './StepProgress';

const TARGET_OPTIONS = IMPORT_TARGETS.map((value) => ({
  value,
  label: IMPORT_TARGET_NAMES[value].label,
}));
const NO_HEADER = 'none';
const MAX_PREVIEW_LENGTH = 120;

function HeaderRowField({ session }: { session: ImportSession }) {
  const { source, mapping, defaults } = session;
  const { sheet } = source.table;
  if (!sheet) return null;
  // The last record is no candidate, because no row would remain below it.
  const candidates = sheet.records.slice(
    0,
    Math.min(HEADER_SEARCH_ROW_COUNT, sheet.records.length - 1),
  );
  const options = candidates.map(({ rowNumber, cells }, index) => ({
    value: String(index),
    label: `Row ${rowNumber}`,
    detail: joinParts(cells, ', ').slice(0, MAX_PREVIEW_LENGTH),
  }));
  return (
    <OptionField
      label="Column names are in"
      options={[{ value: NO_HEADER, label: 'No row; every row is data' }, ...options]}
      value={String(sheet.headerIndex ?? NO_HEADER)}
      onChange={(value) => {
        const headerIndex = value === NO_HEADER ? null : Number(value);
        if (headerIndex === sheet.headerIndex) return;
        const table = createSpreadsheetTable(sheet.records, headerIndex);
        const newMapping = guessMapping(table, mapping.target, defaults);
        setImportSession({ ...session, source: { ...source, table }, mapping: newMapping });
      }}
    />
  );
}

function MappingForm({ session }: { session: ImportSession }) {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const { source, mapping, defaults } = session;
  const { table } = source;
  const setMapping = (newMapping: ImportMapping) =>
    setImportSession({ ...session, mapping: newMapping });
  const reviewMutation = useOperationMutation(
    { progressTitle: 'Checking every row', errorTitle: 'Can’t check the rows' },
    async (context, _variables, options) => {
      const review = await createReview(context, source, mapping, options);
      setImportSession({ source, defaults, mapping, review });
      navigation.navigate('ImportReview');
    },
  );
  const missingLabels = listUnmappedRequiredFields(mapping).map(({ label }) => label);
  const hasOpenQuestion = mapping.columns.some(needsSeparatorAnswer);
  const formatNotice =
    table.target && `${table.format} file of ${IMPORT_TARGET_NAMES[table.target].noun}s.`;
  const notice = joinParts([formatNotice, ...table.notices], ' ');

  return (
    <>
      <ScrollContent>
        <StepProgress step={2} details={[source.fileName, formatCount(table.rows.length, 'row')]} />
        {notice !== '' && <Banner tone="informative" message={notice} />}
        {table.target === null && (
          <OptionField
            label="Import as"
            options={TARGET_OPTIONS}
            value={mapping.target}
            onChange={(target) => {
              if (target !== mapping.target) setMapping(guessMapping(table, target, defaults));
            }}
          />
        )}
        <MappingQuestions table={table} mapping={mapping} onChange={setMapping} />
        <ColumnList session={session} onChange={setMapping} />
        <ListGroup>
          <SwitchField
            label="Keep other columns in notes"
            detail="For columns that match no field"
            value={mapping.copiesUnmappedToNotes}
            onChange={(copiesUnmappedToNotes) => setMapping({ ...mapping, copiesUnmappedToNotes })}
          />
        </ListGroup>
        <HeaderRowField session={session} />
      </ScrollContent>
      <ScreenFooter>
        {(hasOpenQuestion || missingLabels.length > 0) && (
          <AppText variant="caption" color="cautionText" aria-live="polite">
            {hasOpenQuestion
              ? 'Answer the question about numbers to go on.'
              : `Match a column to ${missingLabels.join(' and ')}, or every row will need fixing.`}
          </AppText>
        )}
        <Button
          label="Review rows"
          isDisabled={hasOpenQuestion}
          onPress={() => reviewMutation.mutate()}
        />
      </ScreenFooter>
    </>
  );
}

export function MappingScreen() {
  const session = useImportSession();
  const [source] = useState(session?.source);
  // The later steps are stacked above this screen, so its removal ends the import.
  useEffect(() => source && (() => endImportSession(source)), [source]);
  return <Screen title="Match columns">{session && <MappingForm session={session} />}</Screen>;
}
