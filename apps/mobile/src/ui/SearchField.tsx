import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../theme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { useIsNarrow } from './useIsNarrow';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  autoFocus?: boolean;
  /** A control inside the right end, usually a SortButton. */
  children?: ReactNode;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  autoFocus,
  children,
}: SearchFieldProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={20} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={`Search: ${placeholder}`}
        value={value}
        onChangeText={onChange}
        placeholder={isNarrow ? 'Search' : placeholder}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <RoundButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  input: { paddingLeft: spacing.sm, paddingRight: 0 },
}));
