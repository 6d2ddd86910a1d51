/** Markup that this module built. The private field stops any other value from passing as one. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { Html };

type HtmlValue = string | number | Html | readonly Html[];

const SPECIAL_CHARACTERS = /[&<>"']/g;

function escapeCharacter(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

function serializeValue(value: HtmlValue): string {
  if (typeof value === 'string') return value.replace(SPECIAL_CHARACTERS, escapeCharacter);
  if (typeof value === 'number' || value instanceof Html) return value.toString();
  return value.join('');
}

/**
 * The only way to build report markup. Every interpolated string is escaped, which is sufficient
 * in element content and in quoted attributes. The tag is not named `html`, because Prettier
 * would then reformat the templates and change their whitespace.
 */
export function markup(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  let text = literals[0] ?? '';
  for (let index = 0; index < values.length; index += 1)
    text += serializeValue(values[index] ?? '') + (literals[index + 1] ?? '');
  return new Html(text);
}
