import { listSuggestions, type SuggestionSource } from '@yardbook/core/database/suggestions';
import { normalizeText } from '@yardbook/core/text/normalization';
import { ScrollView, StyleSheet } from 'react-native';
import { useDatabaseQuery } from '../data/queries';
import { spacing } from '../theme';
import { Chip } from '../ui/Chip';

const MAX_VISIBLE_SUGGESTION_COUNT = 8;

interface SuggestionsProps {
  source?: SuggestionSource;
  defaults?: readonly string[];
  text: string;
  onSelect: (suggestion: string) => void;
}

export function Suggestions({ source, defaults = [], text, onSelect }: SuggestionsProps) {
  const { data: usedValues = [] } = useDatabaseQuery(['suggestions', source], async (database) =>
    source ? listSuggestions(database, source) : [],
  );
  const normalizedText = normalizeText(text.trim());
  const suggestions = [...new Set([...usedValues, ...defaults])]
    .filter(
      (suggestion) => suggestion !== text && normalizeText(suggestion).includes(normalizedText),
    )
    .slice(0, MAX_VISIBLE_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          accessibilityLabel={`Use ${suggestion}`}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingTop: spacing.xs } });
