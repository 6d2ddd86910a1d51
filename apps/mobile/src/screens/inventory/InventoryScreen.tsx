import { Screen } from '../../components/Screen';

export function InventoryScreen() {
  return (
    <Screen title="Inventory" isTab>
      {null}
    </Screen>
  );
}
