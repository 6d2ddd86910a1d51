import type { ReactNode } from 'react';
import { createStylesHook, radii, sizes } from '../theme';
import { AppText } from './AppText';
import { Column } from './Stack';

export interface FieldFrameProps {
  label: string;
  /** The label is then only the control's accessible name. */
  hidesLabel?: boolean;
  isRequired?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hidesLabel,
  isRequired,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      {!hidesLabel && (
        <AppText variant="label">
          {label}
          {isRequired && (
            <AppText variant="caption" color="textSecondary">
              {' '}
              (required)
            </AppText>
          )}
        </AppText>
      )}
      {children}
      {error !== undefined && (
        <AppText variant="caption" color="criticalText" role="alert">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

/** The bordered box that text, select and date fields share. */
export const useFieldBoxStyles = createStylesHook((colors) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
  },
  focused: {
    borderColor: colors.textPrimary,
    outlineColor: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.criticalText, outlineColor: colors.criticalText },
}));
