import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { RouteName } from '../navigation/routes';
import { RoundButton } from '../ui/RoundButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenLayout } from '../ui/ScreenLayout';

interface ScreenProps {
  title: string;
  subtitle?: string;
  isTab?: boolean;
  /** Round buttons shown before the "?" button. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every route: safe areas, title, Back, and the "?" that opens the route's help. */
export function Screen({ title, subtitle, isTab, actions, children }: ScreenProps) {
  const navigation = useNavigation();
  const topic = useRoute().name as RouteName;
  return (
    <ScreenLayout isAboveTabBar={isTab}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        onBack={isTab ? undefined : () => navigation.goBack()}
      >
        {actions}
        <RoundButton
          icon="help"
          label="Help for this screen"
          onPress={() => navigation.navigate('HelpPage', { topic })}
        />
      </ScreenHeader>
      {children}
    </ScreenLayout>
  );
}
