import { Screen } from '../../components/Screen';

export function JobsScreen() {
  return (
    <Screen title="Jobs" isTab>
      {null}
    </Screen>
  );
}
