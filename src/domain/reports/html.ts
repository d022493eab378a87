import { escape } from 'es-toolkit/string';

/** Markup from the `html` tag. Anything else that is interpolated is treated as text. */
export interface Html {
  readonly markup: string;
}

type Content = Html | string | null | undefined | false | readonly Content[];

function renderContent(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') return escape(content);
  return 'markup' in content ? content.markup : content.map(renderContent).join('');
}

/** Escapes every interpolated string, joins arrays, and omits null, undefined and false. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderContent(contents[index])).join(''),
  };
}
