const MASK = '[removed]';

const EMAIL = /[^\s"'<>=?&]+(@|%40)[^\s"'<>&]+/g;
/** Tokens, codes and invitations are all long unbroken strings. */
const OPAQUE = /[\w-]{24,}/g;
const QUERY_OR_FRAGMENT = /(\w+:\/\/[^\s?#]*)[?#]\S*/g;

const concealed = new Set<string>();

/** For a secret that no pattern can recognise, such as a Wi-Fi password. */
export function conceal(secret: string) {
  if (secret !== '') concealed.add(secret).add(JSON.stringify(secret).slice(1, -1));
}

export const withoutQueries = (text: string) => text.replace(QUERY_OR_FRAGMENT, '$1');

/** Text that is fit to leave the phone. */
export function scrub(text: string): string {
  const plain = [...concealed].reduce((rest, secret) => rest.replaceAll(secret, MASK), text);
  return withoutQueries(plain).replace(EMAIL, MASK).replace(OPAQUE, MASK);
}
