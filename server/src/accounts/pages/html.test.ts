import fc from 'fast-check';
import { expect, it } from 'vitest';
import { html } from './html.ts';

it('keeps any text as text, however deeply it is nested', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      const { markup } = html`${html`${text}`}`;
      expect(markup).not.toMatch(/[<>"']/);
      expect(markup.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toBe(text);
    }),
  );
});
