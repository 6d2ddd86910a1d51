import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { spacing } from '../theme';
import { useContentPadding } from './ContentColumn';

/** Keeps the focused field, and the suggestions or error below it, above the sticky footer. */
const FOCUSED_FIELD_CLEARANCE = 140;

interface ScrollContentProps extends Pick<KeyboardAwareScrollViewProps, 'ScrollViewComponent'> {
  children: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The scrolling body of a form or a short page. Long lists use RecordList. */
export function ScrollContent({ children, ...scrollViewProps }: ScrollContentProps) {
  return (
    <KeyboardAwareScrollView
      {...scrollViewProps}
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, useContentPadding()]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
