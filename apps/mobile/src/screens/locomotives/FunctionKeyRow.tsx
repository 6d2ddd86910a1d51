import { FUNCTION_KEY_COUNT, type LocomotiveInput } from '@yardbook/core/locomotives/schema';
import { memo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, createStylesHook, radii, sizes, spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Fill, Row } from '../../ui/Stack';
import { SwitchIndicator } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrow } from '../../ui/useIsNarrow';

interface FunctionKeyRowProps {
  control: Control<LocomotiveInput>;
  /** From 0 to 28. F0 is stored on the locomotive. */
  keyNumber: number;
}

export const FunctionKeyRow = memo(function FunctionKeyRow({
  control,
  keyNumber,
}: FunctionKeyRowProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { field: label, fieldState } = useController({
    control,
    name: keyNumber === 0 ? 'f0Label' : `functionKeys.${keyNumber - 1}.label`,
  });
  const { field: latching } = useController({
    control,
    name: keyNumber === 0 ? 'f0Latching' : `functionKeys.${keyNumber - 1}.latching`,
  });
  const isLabeled = label.value !== '';
  return (
    <Row gap="md">
      <View style={[styles.key, isLabeled && styles.labeledKey]}>
        <AppText
          variant="label"
          color={isLabeled ? 'background' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          F{keyNumber}
        </AppText>
      </View>
      <Fill>
        <TextField
          ref={label.ref}
          label={`F${keyNumber} label`}
          hidesLabel
          placeholder="Label"
          isLast={keyNumber === FUNCTION_KEY_COUNT}
          value={label.value}
          onChangeText={label.onChange}
          error={fieldState.error?.message}
        />
      </Fill>
      <Touchable
        role="switch"
        aria-label={`F${keyNumber} latching`}
        aria-checked={latching.value}
        onPress={() => latching.onChange(!latching.value)}
        style={isNarrow ? styles.stackedSwitch : styles.switch}
      >
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          Latching
        </AppText>
        <SwitchIndicator isOn={latching.value} />
      </Touchable>
    </Row>
  );
});

const useStyles = createStylesHook((colors) => ({
  key: {
    width: 42,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
  labeledKey: { backgroundColor: colors.textPrimary },
  switch: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stackedSwitch: { minHeight: sizes.touchTarget, alignItems: 'center' },
}));
