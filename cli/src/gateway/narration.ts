import type { EventEmitter } from 'node:events';
import type { ControllerEvents } from '@boiler/controller/context';
import { MINUTE_MS } from '@boiler/shared/clock';

/** A gateway has no display, so its terminal or journal shows what a display would. */
export function narrate(
  events: EventEmitter<ControllerEvents>,
  serial: string,
  say: (text: string) => void,
): void {
  let lastLinkNews = '';
  const sayOfLink = (news: string) => {
    // An outage is told once, and not at every try.
    if (news !== lastLinkNews) say(news);
    lastLinkNews = news;
  };

  events.on('linked', () => sayOfLink('Connected to the server.'));
  events.on('unlinked', sayOfLink);
  events.on('windowOpened', ({ code, closesInMs }) =>
    say(`In the app, choose "Add controller" within ${closesInMs / MINUTE_MS} minutes, and enter
  serial        ${serial}
  pairing code  ${code}`),
  );
  events.on('windowClosed', () =>
    say('The code works no longer. Restart the gateway for a new one.'),
  );
  events.on('paired', () => say('Paired.'));
  events.on('unpaired', () =>
    say('This gateway has no owner now. Each start shows a code to pair it.'),
  );
  events.on('boilerLost', (reason) => say(`The boiler cannot be read. ${reason}`));
  events.on('boilerFound', () => say('The boiler answers again.'));
  events.on('trouble', say);
}
