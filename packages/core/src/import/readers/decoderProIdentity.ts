import { quoteText } from '../cellReader';

const TRAILING_NUMBER = /(\d+[a-z]?)\D*$/i;

/** Nearly half of real roster entries lack a road number or a model, but every one has an id. */
export function completeIdentity(entry: { id: string; roadNumber: string; model: string }) {
  const { id, roadNumber, model } = entry;
  const missingNames = [!roadNumber && 'road number', !model && 'model'].filter(Boolean);
  return {
    roadNumber: roadNumber || (TRAILING_NUMBER.exec(id.slice(-100))?.[1] ?? id),
    model: model || id,
    warnings:
      id && missingNames.length > 0
        ? [`The ${missingNames.join(' and ')} came from the roster ID ${quoteText(id)}.`]
        : [],
  };
}
