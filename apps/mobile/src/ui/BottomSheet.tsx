import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_FONT_SCALE_LIMIT, createStylesHook, radii, sizes, spacing } from '../theme';
import { AppModal, type AppModalProps } from './AppModal';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { Fill, Row } from './Stack';

const MAX_TALL_SHEET_HEIGHT = 860;

interface BottomSheetProps extends AppModalProps {
  /** Fills a phone's height, as a virtualized list requires. */
  isTall?: boolean;
}

/** Dismisses the keyboard on opening, so focus a field from `onShown` instead of `autoFocus`. */
export function BottomSheet({ isTall, children, ...modalProps }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isOpen, title, onClose } = modalProps;

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <AppModal {...modalProps}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isTall && styles.tallSheet,
            { marginTop: insets.top + spacing.xxl, paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          <Row style={styles.header}>
            <Fill>
              <AppText
                variant="heading"
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {title}
              </AppText>
            </Fill>
            <RoundButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raisedSurface,
  },
  tallSheet: { flex: 1, maxHeight: MAX_TALL_SHEET_HEIGHT },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
}));
