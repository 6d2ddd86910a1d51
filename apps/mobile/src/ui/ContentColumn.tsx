import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import { Column } from './Stack';

/** The side padding that leaves the gutter on a phone and centers the content on a tablet. */
export function useContentPadding() {
  const { left, right } = useSafeAreaInsets();
  const availableWidth = useWindowDimensions().width - left - right;
  return { paddingHorizontal: Math.max(spacing.lg, (availableWidth - sizes.maxContentWidth) / 2) };
}

/** Non-scrolling content, such as a search field and filters above a list. */
export function ContentColumn({ style, ...viewProps }: ViewProps) {
  return <Column gap="sm" {...viewProps} style={[styles.column, useContentPadding(), style]} />;
}

const styles = StyleSheet.create({ column: { paddingBottom: spacing.sm } });
