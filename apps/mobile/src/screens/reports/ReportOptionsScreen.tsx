import { useNavigation } from '@react-navigation/native';
import { PAPER_SIZES } from '@yardbook/core/preferences/schema';
import { MAX_REPORT_PHOTO_COUNT } from '@yardbook/core/reports/photos';
import { REPORT_TITLES, type ReportFilters, type ReportType } from '@yardbook/core/reports/request';
import { WEIGHT_UNITS } from '@yardbook/core/units';
import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { useShowError } from '../../data/mutations';
import { usePreferences } from '../../data/preferences';
import type { RouteProps } from '../../navigation/screenMap';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { ListGroup } from '../../ui/ListGroup';
import { createOptions } from '../../ui/options';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { ScrollContent } from '../../ui/ScrollContent';
import { SwitchField } from '../../ui/SwitchField';
import { REPORT_CATALOG } from './catalog';
import { FILTER_FIELDS } from './FilterFields';

const WEIGHT_OPTIONS = createOptions(WEIGHT_UNITS, { g: 'Grams', oz: 'Ounces' });
const PAPER_OPTIONS = createOptions(PAPER_SIZES);

/** Edits the preference itself, so that "Print job sheet" uses the same paper. */
function PaperSizeField() {
  const { preferences, savePreferences } = usePreferences();
  const showError = useShowError();
  return (
    <ChoiceField
      label="Paper"
      hint="Remembered for every report."
      options={PAPER_OPTIONS}
      value={preferences.paperSize}
      onChange={(paperSize) => {
        savePreferences({ ...preferences, paperSize }).catch((error: unknown) =>
          showError('Paper size not saved', error),
        );
      }}
    />
  );
}

export function ReportOptionsScreen({ route }: RouteProps<{ type: ReportType }>) {
  const { type } = route.params;
  const entry = REPORT_CATALOG[type];
  const navigation = useNavigation();
  const { preferences } = usePreferences();
  const [filters, setFilters] = useState<ReportFilters>({});
  const [includesPhotos, setIncludesPhotos] = useState(entry.includesPhotos);
  const [weightUnit, setWeightUnit] = useState(preferences.weightUnit);

  return (
    <Screen title={REPORT_TITLES[type]}>
      <ScrollContent>
        <Banner tone="neutral" icon={entry.icon} message={entry.description} />
        {entry.filterKeys.map((key) => {
          const FilterField = FILTER_FIELDS[key];
          return (
            <FilterField
              key={key}
              filters={filters}
              onChange={(changes) => setFilters({ ...filters, ...changes })}
            />
          );
        })}
        {entry.hasWeights && (
          <ChoiceField
            label="Weights"
            options={WEIGHT_OPTIONS}
            value={weightUnit}
            onChange={setWeightUnit}
          />
        )}
        {includesPhotos !== undefined && (
          <ListGroup>
            <SwitchField
              label="Photos"
              detail={`Each cover photo, up to ${MAX_REPORT_PHOTO_COUNT} in a report`}
              value={includesPhotos}
              onChange={setIncludesPhotos}
            />
          </ListGroup>
        )}
        <PaperSizeField />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label="Preview"
          icon="file-eye-outline"
          onPress={() =>
            navigation.navigate('ReportPreview', { type, filters, includesPhotos, weightUnit })
          }
        />
      </ScreenFooter>
    </Screen>
  );
}
