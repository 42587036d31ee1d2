/** By Node's code, or else by the message in which `ws` gives the HTTP status. The first match counts. */
const ADVICE: [cause: RegExp, advice: string][] = [
  [/ENOTFOUND|EAI_AGAIN/, 'Check the name in its address, and this computer’s network.'],
  [/EPROTO/, 'That address has no HTTPS for this name. Check it, and the proxy’s certificate.'],
  [/CERT_(HAS_EXPIRED|NOT_YET_VALID)/, 'Check this computer’s clock, and its certificate’s dates.'],
  [/ALTNAME/, 'Its certificate is for another name. Use that name in its address.'],
  [
    /CERT|UNABLE_TO_VERIFY/,
    'Its certificate is not trusted. For an authority of your own, set NODE_EXTRA_CA_CERTS.',
  ],
  [/response: 3/, 'That address leads on to another. Use that one, which usually has https://.'],
  [/response: 5/, 'It is starting, or its proxy does not reach it.'],
  [/response: /, 'Give its address without a path, and check that its proxy passes WebSockets on.'],
];

/** Why the link could not be opened, and what the owner of a gateway can do about it. */
export function describeLinkError({ code, message }: NodeJS.ErrnoException): string {
  const cause = code ?? message;
  const advice = ADVICE.find(([pattern]) => pattern.test(cause))?.[1];
  return `The server cannot be reached (${cause}). ${advice ?? 'Check that it is running, and its address.'}`;
}
