import { z } from 'zod';
import { useSetting } from '../../data/settingsCache';

export const segmentSchema = z.enum(['locomotives', 'rollingStock']);

export function useRosterSegment() {
  return useSetting('rosterSegment', segmentSchema, 'locomotives');
}
