/** HTML in which all text is escaped. */
export interface Markup {
  html: string;
}

/** A string or number is text, and null is no content. */
export type Content = Markup | string | number | null | Content[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function convertToHtml(content: Content): string {
  if (content === null) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(convertToHtml).join('');
  }
  return typeof content === 'object' ? content.html : escapeText(String(content));
}

/** A template tag that escapes each interpolated value, unless it is `Markup` already. */
export function buildMarkup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + convertToHtml(values[index] ?? null));
  return { html: parts.join('') };
}
