export class Markup {
  constructor(readonly source: string) {}
}

type Part = string | Markup | Markup[] | null | undefined | false;

function sourceOf(part: Part): string {
  if (!part) return '';
  if (typeof part === 'string') return part.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return Array.isArray(part) ? part.map(sourceOf).join('') : part.source;
}

/** A template that escapes every string put into it, so the owner's text cannot become a tag by oversight. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(literals.map((literal, index) => literal + sourceOf(parts[index])).join(''));
}
