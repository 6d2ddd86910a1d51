import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/Screen';
import { usePreloadedRoute } from '../../navigation/preloading';
import { ListGroup } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { RoundButton } from '../../ui/RoundButton';
import { ScrollContent } from '../../ui/ScrollContent';
import { BackupReminder } from '../backup/BackupReminder';
import { useLastBackupStatus } from '../backup/useLastBackup';
import { useMoreCounts } from './useMoreCounts';

export function MoreScreen() {
  const navigation = useNavigation();
  const counts = useMoreCounts();
  const backupStatus = useLastBackupStatus();
  usePreloadedRoute('Tasks');
  usePreloadedRoute('References');
  usePreloadedRoute('Categories');
  return (
    <Screen
      title="More"
      subtitle="Everything stays on this phone"
      isTab
      actions={
        <RoundButton
          icon="magnify"
          label="Search everything"
          onPress={() => navigation.navigate('Search')}
        />
      }
    >
      <ScrollContent>
        <BackupReminder />
        <ListGroup title="Workbench">
          <ListItem
            icon="checkbox-marked-circle-outline"
            title="Tasks"
            value={counts.tasks}
            onPress={() => navigation.navigate('Tasks')}
          />
          <ListItem
            icon="book-open-outline"
            title="References"
            value={counts.references}
            onPress={() => navigation.navigate('References')}
          />
          <ListItem
            icon="file-chart-outline"
            title="Reports"
            onPress={() => navigation.navigate('Reports')}
          />
        </ListGroup>
        <ListGroup title="Your data">
          <ListItem
            icon="tray-arrow-down"
            title="Import"
            onPress={() => navigation.navigate('Import')}
          />
          <ListItem
            icon="tray-arrow-up"
            title="Export"
            onPress={() => navigation.navigate('Export')}
          />
          <ListItem
            icon="backup-restore"
            title="Backup & Restore"
            detail={backupStatus}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListItem
            icon="tag-outline"
            title="Categories"
            value={counts.categories}
            onPress={() => navigation.navigate('Categories')}
          />
        </ListGroup>
        <ListGroup title="App">
          <ListItem
            icon="cog-outline"
            title="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
          <ListItem
            icon="help-circle-outline"
            title="Help"
            onPress={() => navigation.navigate('Help')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
