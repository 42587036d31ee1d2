/** Markup that is safe to send. Anything else that goes into `html` is escaped as text. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | false | undefined;

function toMarkup(part: Part): string {
  if (part instanceof Html) return part.markup;
  return (part || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export const html = (template: TemplateStringsArray, ...parts: Part[]) =>
  new Html(String.raw({ raw: template }, ...parts.map(toMarkup)));
