import { REFERENCE_TYPES, type ReferenceType } from '@yardbook/core/references/schema';
import type { Tone } from '../../theme';
import type { IconName } from '../../ui/Icon';
import { createOptions } from '../../ui/options';

export const REFERENCE_TYPE_OPTIONS = createOptions(REFERENCE_TYPES);

export const REFERENCE_TYPE_ICONS: Record<ReferenceType, { name: IconName; tone: Tone }> = {
  Manual: { name: 'book-open-page-variant-outline', tone: 'informative' },
  Wiring: { name: 'electric-switch', tone: 'caution' },
  Link: { name: 'link-variant', tone: 'positive' },
  Other: { name: 'file-document-outline', tone: 'neutral' },
};
