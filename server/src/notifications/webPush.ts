import { once } from 'node:events';
import { request as httpRequest, type IncomingMessage } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { isIP } from 'node:net';
import { SECOND_MS } from '@boiler/shared/clock';
import type { PushSubscriptionBody } from '@boiler/shared/contract/notification';
import { useAgent } from 'request-filtering-agent';
import { generateRequestDetails, generateVAPIDKeys, type VapidKeys } from 'web-push';
import { keepSecret } from '../accounts/secrets.queries.ts';
import type { Context } from '../context.ts';

const PUSH_TIMEOUT_MS = 10 * SECOND_MS;
/** How long a push service holds a message for a phone that is switched off: three days. */
const TIME_TO_LIVE_S = 3 * 24 * 3600;
/** The answers by which a push service says that a subscription has ended (RFC 8030). */
const GONE = [404, 410];

export class WebPush {
  private constructor(
    private readonly vapid: VapidKeys & { subject: string },
    /** The private addresses and ranges at which the administrator runs a push service. */
    private readonly pushNetworks: string[],
  ) {}

  static async open({ db, publicUrl }: Context, pushNetworks: string[]): Promise<WebPush> {
    const keys = await keepSecret(db, 'vapid', JSON.stringify(generateVAPIDKeys()));
    const { protocol, hostname } = new URL(publicUrl);
    const subject = protocol === 'https:' ? publicUrl : `mailto:boiler-monitoring@${hostname}`;
    return new WebPush({ ...(JSON.parse(keys) as VapidKeys), subject }, pushNetworks);
  }

  get publicKey(): string {
    return this.vapid.publicKey;
  }

  /** Why nothing could ever be sent to this subscription, as far as can be told without calling it. */
  problemWith(subscription: PushSubscriptionBody): string | undefined {
    const { protocol, hostname } = new URL(subscription.endpoint);
    const named = hostname.includes('.') && !isIP(hostname);
    const acceptable =
      this.pushNetworks.length > 0 ? /^https?:$/.test(protocol) : protocol === 'https:' && named;
    if (!acceptable) return 'endpoint: A push service needs a public https address';
    try {
      this.encrypt(subscription, {});
      return undefined;
    } catch {
      return 'keys: These are not the keys of a Web Push subscription';
    }
  }

  /** Throws if it is worth another try. */
  async send(subscription: PushSubscriptionBody, message: object): Promise<'sent' | 'gone'> {
    const { method, headers, body } = this.encrypt(subscription, message);
    const url = new URL(subscription.endpoint);
    const request = (url.protocol === 'https:' ? httpsRequest : httpRequest)(url, {
      method,
      headers,
      // A user chose the address. The agent judges what its name resolves to as it connects, and
      // no redirect is followed, so the call cannot be led into the server's own network.
      agent: useAgent(url.href, { allowIPAddressList: this.pushNetworks }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    const [response] = (await once(request.end(body), 'response')) as [IncomingMessage];
    const { statusCode = 0 } = response.destroy();

    if (GONE.includes(statusCode)) return 'gone';
    if (statusCode >= 300) throw new Error(`${url.host} answered ${statusCode}`);
    return 'sent';
  }

  private encrypt(subscription: PushSubscriptionBody, message: object) {
    return generateRequestDetails(subscription, JSON.stringify(message), {
      vapidDetails: this.vapid,
      TTL: TIME_TO_LIVE_S,
      urgency: 'high',
    });
  }
}
