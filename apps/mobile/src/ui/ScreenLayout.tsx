import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme';

interface ScreenLayoutProps {
  /** The tab bar already clears the home indicator. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

export function ScreenLayout({ isAboveTabBar, children }: ScreenLayoutProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
          paddingBottom: isAboveTabBar ? 0 : bottom,
        },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
