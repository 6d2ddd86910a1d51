import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { ContentColumn } from '../../ui/ContentColumn';

export function RollingStockRoster({ segmentedControl }: { segmentedControl: ReactNode }) {
  return (
    <Screen title="Roster" isTab>
      <ContentColumn>{segmentedControl}</ContentColumn>
    </Screen>
  );
}
