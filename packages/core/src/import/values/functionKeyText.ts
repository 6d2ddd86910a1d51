// A function key is one cell: "Bell", "Horn (momentary)" or, with no label, "(latching)".
// A label without a suffix is latching.

interface FunctionKeyValue {
  label: string;
  latching: boolean;
}

const MODE_SUFFIX = /\((latching|momentary)\)$/i;

export function parseFunctionKey(text: string, isLatchingWhenBlank: boolean): FunctionKeyValue {
  if (text === '') return { label: '', latching: isLatchingWhenBlank };
  const suffix = MODE_SUFFIX.exec(text);
  if (!suffix) return { label: text, latching: true };
  return { label: text.slice(0, suffix.index).trim(), latching: /latching/i.test(suffix[0]) };
}

export function formatFunctionKey(key: FunctionKeyValue, isLatchingWhenBlank: boolean): string {
  const bareKey = parseFunctionKey(key.label, isLatchingWhenBlank);
  if (bareKey.label === key.label && bareKey.latching === key.latching) return key.label;
  return `${key.label} (${key.latching ? 'latching' : 'momentary'})`.trim();
}
