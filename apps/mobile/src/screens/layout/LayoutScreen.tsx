import { Screen } from '../../components/Screen';

export function LayoutScreen() {
  return (
    <Screen title="Layout" isTab>
      {null}
    </Screen>
  );
}
