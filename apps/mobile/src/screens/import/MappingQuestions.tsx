import { quoteText } from '@yardbook/core/import/cellReader';
import {
  changeColumn,
  needsAddressAnswer,
  needsScaleAnswer,
  type ColumnMapping,
  type ImportMapping,
} from '@yardbook/core/import/mapping';
import type { SourceTable } from '@yardbook/core/import/sourceTable';
import { findField } from '@yardbook/core/import/targets/targetFields';
import { listNumberReadings } from '@yardbook/core/import/values/numbers';
import type { ColumnUnit } from '@yardbook/core/import/values/units';
import { findScale, SCALES } from '@yardbook/core/layout/scales';
import { Fragment } from 'react';
import { View } from 'react-native';
import { ChoiceField } from '../../ui/ChoiceField';
import { FieldFrame } from '../../ui/FieldFrame';
import { ListGroup } from '../../ui/ListGroup';
import { createOptions } from '../../ui/options';
import { RadioItem } from '../../ui/RadioItem';
import { OptionField } from './OptionField';
import { UNIT_LABELS } from './unitLabels';

const SCALE_OPTIONS = SCALES.map(({ name, ratio }) => ({
  value: name,
  label: `${name} (1:${ratio})`,
}));
const ADDRESS_OPTIONS = createOptions(['dc', 'roadNumber'], { dc: 'DC', roadNumber: 'DCC' });

interface SeparatorQuestionProps {
  header: string;
  ambiguousText: string;
  column: ColumnMapping;
  onChange: (changes: Partial<ColumnMapping>) => void;
}

function SeparatorQuestion({ header, ambiguousText, column, onChange }: SeparatorQuestionProps) {
  const { withPoint, withComma } = listNumberReadings(ambiguousText, false);
  const question = `In ${quoteText(header)}, what does ${ambiguousText} mean?`;
  const renderAnswer = (decimalSeparator: '.' | ',', reading: number | null) => (
    <RadioItem
      title={`${String(reading)} (${ambiguousText.includes(decimalSeparator) ? 'decimals' : 'thousands'})`}
      isSelected={column.decimalSeparator === decimalSeparator}
      onPress={() => onChange({ decimalSeparator })}
    />
  );
  return (
    <FieldFrame label={question} hint="Your answer applies to the whole column.">
      <View role="radiogroup" aria-label={question}>
        <ListGroup>
          {renderAnswer('.', withPoint)}
          {renderAnswer(',', withComma)}
        </ListGroup>
      </View>
    </FieldFrame>
  );
}

interface MappingQuestionsProps {
  table: SourceTable;
  mapping: ImportMapping;
  onChange: (mapping: ImportMapping) => void;
}

/** Asks what the file does not say: decimal separators, units, the scale and the control. */
export function MappingQuestions({ table, mapping, onChange }: MappingQuestionsProps) {
  const hasUnitColumn = mapping.columns.some(({ fieldKey }) => fieldKey === 'weightUnit');
  return (
    <>
      {mapping.columns.map((column, index) => {
        const header = table.columns[index]?.header ?? '';
        const units = findField(mapping.target, column.fieldKey)?.units;
        const applyChanges = (changes: Partial<ColumnMapping>) =>
          onChange(changeColumn(mapping, index, changes));
        return (
          <Fragment key={index}>
            {column.ambiguousText !== null && (
              <SeparatorQuestion
                header={header}
                ambiguousText={column.ambiguousText}
                column={column}
                onChange={applyChanges}
              />
            )}
            {units && !(units.oz && hasUnitColumn) && (
              <ChoiceField
                label={`${quoteText(header)} is in`}
                options={createOptions(Object.keys(units) as ColumnUnit[], UNIT_LABELS)}
                value={column.unit ?? mapping.defaultWeightUnit}
                onChange={(unit) => applyChanges({ unit })}
              />
            )}
          </Fragment>
        );
      })}
      {needsScaleAnswer(mapping) && (
        <OptionField
          label="Scale"
          hint="Converts between scale lengths and real ones."
          options={SCALE_OPTIONS}
          value={mapping.scale.name}
          onChange={(name) => onChange({ ...mapping, scale: findScale(name) ?? mapping.scale })}
        />
      )}
      {needsAddressAnswer(mapping) && (
        <ChoiceField
          label="There is no address column. These locomotives are"
          hint="With DCC, each road number becomes the address."
          options={ADDRESS_OPTIONS}
          value={mapping.usesRoadNumberAsAddress ? 'roadNumber' : 'dc'}
          onChange={(value) =>
            onChange({ ...mapping, usesRoadNumberAsAddress: value === 'roadNumber' })
          }
        />
      )}
    </>
  );
}
