import { useNavigation } from '@react-navigation/native';
import { HelpSection } from '../../components/HelpSection';
import { Screen } from '../../components/Screen';
import { HELP_PAGES } from '../../help/helpPages';
import type { RouteProps } from '../../navigation/screenMap';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FeatureCard } from '../../ui/Card';
import { ScrollContent } from '../../ui/ScrollContent';
import type { HelpRoutes } from './routes';

export function HelpPageScreen({ route }: RouteProps<HelpRoutes['HelpPage']>) {
  const navigation = useNavigation();
  const { topic } = route.params;
  const { title, summary, sections } = HELP_PAGES[topic];
  return (
    <Screen title="Help">
      <ScrollContent key={topic}>
        <FeatureCard>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{summary}</AppText>
        </FeatureCard>
        {sections.map((section) => (
          <HelpSection key={section.heading} {...section} />
        ))}
        <Button
          label="All help topics"
          variant="secondary"
          onPress={() => navigation.navigate('Help', undefined, { pop: true })}
        />
      </ScrollContent>
    </Screen>
  );
}
