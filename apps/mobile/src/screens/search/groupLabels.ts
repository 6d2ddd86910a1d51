import type { SearchGroupName } from '@yardbook/core/search/queries';
import type { IconName } from '../../ui/Icon';

export const GROUP_LABELS: Record<SearchGroupName, { title: string; icon: IconName }> = {
  locomotives: { title: 'Locomotives', icon: 'train' },
  cars: { title: 'Cars', icon: 'train-car-box' },
  items: { title: 'Inventory items', icon: 'package-variant-closed' },
  locations: { title: 'Locations', icon: 'source-branch' },
  jobs: { title: 'Jobs', icon: 'clipboard-text-outline' },
  tasks: { title: 'Tasks', icon: 'checkbox-marked-circle-outline' },
  references: { title: 'References', icon: 'book-open-outline' },
};
