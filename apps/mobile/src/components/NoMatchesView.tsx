import { Button } from '../ui/Button';
import { EmptyView } from '../ui/EmptyView';

export function NoMatchesView({ onClearFilters }: { onClearFilters: () => void }) {
  return (
    <EmptyView picture="magnify" title="No matches" message="Try fewer words or another filter.">
      <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
    </EmptyView>
  );
}
