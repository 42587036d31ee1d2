import { html, type Html } from './html.ts';
import { PAGE_PATHS } from './paths.ts';

/** What a person typed into a form, and what is wrong with it, by field name. */
export interface FormState {
  typed?: Partial<Record<string, string>>;
  problems?: Partial<Record<string, string>>;
}

export interface Field {
  name: string;
  label: string;
  type: 'text' | 'email' | 'password';
  autocomplete: string;
  hint?: string;
}

export const page = (title: string, content: Html) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#0f172a" />
        <title>${title} · Boiler Monitoring</title>
        <link rel="stylesheet" href="${PAGE_PATHS.styles}" />
        <script defer src="${PAGE_PATHS.script}"></script>
      </head>
      <body>
        <main>
          <p class="product">Boiler Monitoring</p>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;

export function field({ name, label, type, autocomplete, hint }: Field, state: FormState) {
  const problem = state.problems?.[name];
  const note = problem
    ? html`<p id="${name}-note" class="problem" role="alert">${problem}</p>`
    : hint && html`<p id="${name}-note" class="hint">${hint}</p>`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      autocomplete="${autocomplete}"
      value="${type !== 'password' && state.typed?.[name]}"
      required
      ${note && html`aria-describedby="${name}-note"`}
      ${problem && html`aria-invalid="true" autofocus`}
    />
    ${note}
  </div>`;
}

/** The server checks the fields, so that every browser shows the same words beside them. */
export const form = (action: string, fields: Html, submit: string) =>
  html`<form class="card" method="post" action="${action}" novalidate>
    ${fields}
    <button>${submit}</button>
  </form>`;
