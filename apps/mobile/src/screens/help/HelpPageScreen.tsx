import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/Screen';
import { HELP_PAGES } from '../../help/helpPages';
import type { RouteProps } from '../../navigation/screenMap';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { FeatureCard } from '../../ui/Card';
import { ScrollContent } from '../../ui/ScrollContent';
import { Column } from '../../ui/Stack';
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
        {sections.map(({ heading, text }) => (
          <Column key={heading} gap="xs">
            <AppText variant="title" role="heading">
              {heading}
            </AppText>
            <AppText color="textSecondary">{text}</AppText>
          </Column>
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
