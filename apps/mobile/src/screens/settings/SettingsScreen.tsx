import { useNavigation } from '@react-navigation/native';
import { PAPER_SIZES, type Preferences } from '@yardbook/core/preferences/schema';
import { LENGTH_UNITS, WEIGHT_UNITS } from '@yardbook/core/units';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { useShowError } from '../../data/mutations';
import { usePreferences, useThemeChoice } from '../../data/preferences';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { ChoiceField } from '../../ui/ChoiceField';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { createOptions } from '../../ui/options';
import { ScrollContent } from '../../ui/ScrollContent';
import { Column } from '../../ui/Stack';
import { CurrencyField } from './CurrencyField';

const THEME_OPTIONS = createOptions(['system', 'light', 'dark'], {
  system: 'Automatic',
  light: 'Light',
  dark: 'Dark',
});
const WEIGHT_OPTIONS = createOptions(WEIGHT_UNITS, { g: 'Grams', oz: 'Ounces' });
const LENGTH_OPTIONS = createOptions(LENGTH_UNITS, {
  metric: 'Metric',
  imperial: 'Feet and inches',
});
const PAPER_OPTIONS = createOptions(PAPER_SIZES);

export function SettingsScreen() {
  const navigation = useNavigation();
  const showError = useShowError();
  const { appVersion } = useServices();
  const { preferences, savePreferences } = usePreferences();
  const [themeChoice, setThemeChoice] = useThemeChoice();

  function updatePreferences(changes: Partial<Preferences>) {
    savePreferences({ ...preferences, ...changes }).catch((error: unknown) => {
      // The store still holds `preferences`, so only the cached value needs this write.
      void Promise.allSettled([savePreferences(preferences)]);
      showError('Setting not saved', error);
    });
  }

  return (
    <Screen title="Settings">
      <ScrollContent>
        <ChoiceField
          label="Theme"
          options={THEME_OPTIONS}
          value={themeChoice}
          onChange={setThemeChoice}
        />
        <ChoiceField
          label="Weight"
          options={WEIGHT_OPTIONS}
          value={preferences.weightUnit}
          onChange={(weightUnit) => updatePreferences({ weightUnit })}
        />
        <ChoiceField
          label="Length"
          options={LENGTH_OPTIONS}
          value={preferences.lengthUnit}
          onChange={(lengthUnit) => updatePreferences({ lengthUnit })}
        />
        <ChoiceField
          label="Paper size"
          options={PAPER_OPTIONS}
          value={preferences.paperSize}
          onChange={(paperSize) => updatePreferences({ paperSize })}
        />
        <CurrencyField
          value={preferences.currency}
          onChange={(currency) => updatePreferences({ currency })}
        />
        <ListGroup title="About">
          <ListItem title="Yardbook" value={`Version ${appVersion}`} />
          <Column gap="xs" style={styles.privacy}>
            <AppText variant="bodyMedium">Privacy</AppText>
            <AppText variant="caption" color="textSecondary">
              Your records and photos stay on this phone. Yardbook has no account, no ads and no
              tracking, and it uploads nothing. They leave the phone only when you share, print or
              back them up, or as part of an iPhone’s own backup.
            </AppText>
          </Column>
        </ListGroup>
        <ListGroup>
          <ListItem
            icon="trash-can-outline"
            title="Erase all data"
            isDestructive
            onPress={() => navigation.navigate('EraseData')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ privacy: { padding: 14 } });
