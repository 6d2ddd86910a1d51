import { useNavigation } from '@react-navigation/native';
import { REPORT_TITLES, type ReportType } from '@yardbook/core/reports/request';
import { Screen } from '../../components/Screen';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { ScrollContent } from '../../ui/ScrollContent';
import { REPORT_CATALOG } from './catalog';

const REPORT_GROUPS: { title: string; types: ReportType[] }[] = [
  { title: 'Roster', types: ['locomotiveRoster', 'rollingStock', 'locomotiveCards', 'carCards'] },
  { title: 'Operations', types: ['jobSheet', 'jobList', 'locations'] },
  { title: 'Workbench', types: ['inventory', 'forSale', 'shoppingList', 'tasks'] },
];

export function ReportsScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Reports" subtitle="Print, or share as a PDF">
      <ScrollContent>
        {REPORT_GROUPS.map(({ title, types }) => (
          <ListGroup key={title} title={title}>
            {types.map((type) => (
              <ListItem
                key={type}
                icon={REPORT_CATALOG[type].icon}
                title={REPORT_TITLES[type]}
                detail={REPORT_CATALOG[type].detail}
                onPress={() => navigation.navigate('ReportOptions', { type })}
              />
            ))}
          </ListGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
}
