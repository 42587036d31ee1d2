const ESCAPED_NUL = /(?<!\\)((?:\\\\)*)(?:\\u0000)+/g;

/** PostgreSQL cannot store the NUL character, and no name or alarm text is the worse without it. */
export const withoutNul = (json: string) =>
  json.includes('\\u0000') ? json.replace(ESCAPED_NUL, '$1') : json;
