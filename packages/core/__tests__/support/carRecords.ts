import type { CoreContext } from '../../src/context';
import { upsertRecord } from '../../src/database/writeRecords';
import { LAYOUT_ID } from '../../src/layout/schema';
import type { ServiceEntry, ServiceOwner } from '../../src/serviceLog/schema';
import { insertRecord } from './records';

export function insertLayoutScale({ database }: CoreContext, scale: string) {
  return upsertRecord(database, 'Layout', {
    id: LAYOUT_ID,
    name: '',
    scale,
    gauge: '',
    widthCm: null,
    lengthCm: null,
    era: null,
    notes: null,
  });
}

export function insertServiceEntry(
  context: CoreContext,
  fields: ServiceOwner & Partial<ServiceEntry>,
) {
  return insertRecord(context, 'ServiceEntry', {
    text: 'Cleaned wheels',
    date: '2025-12-01',
    nextDueDate: null,
    ...fields,
  });
}
