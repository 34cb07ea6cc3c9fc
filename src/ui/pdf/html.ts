/** Markup that is embedded as it is. Build it with the `html` tag. */
export interface Html {
  readonly markup: string;
}

export type HtmlContent = Html | string | number | null | undefined | false | readonly HtmlContent[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** A template tag that escapes every interpolated string, in text and in quoted attributes alike. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { markup: literals.map((literal, index) => literal + serializeContent(values[index])).join('') };
}

function serializeContent(content: HtmlContent): string {
  if (content === null || content === undefined || content === false) {
    return '';
  }
  if (typeof content !== 'object') {
    return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  }
  return 'markup' in content ? content.markup : content.map(serializeContent).join('');
}
