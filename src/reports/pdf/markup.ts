/** HTML that is safe to insert as it is. */
export interface Markup {
  html: string;
}

type MarkupValue = Markup | string | number | false | undefined | MarkupValue[];

const SPECIAL_CHARACTERS = /[&<>"']/g;

function toHtml(value: MarkupValue): string {
  if (value === false || value === undefined) return '';
  if (typeof value === 'string') {
    return value.replace(SPECIAL_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
  }
  // Numbers are lengths and coordinates, for which two decimals are enough.
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  return Array.isArray(value) ? value.map(toHtml).join('') : value.html;
}

/** A template tag that escapes every interpolated string. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    html: literals.reduce((html, literal, index) => html + toHtml(values[index - 1]) + literal),
  };
}
