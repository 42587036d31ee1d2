import { refresh, signUp } from '@boiler/server/accounts/testing/codeFlow';
import { TestClient, type TestAnswer } from '@boiler/server/testing/testClient';
import { onTestFinished } from 'vitest';
import type { ServerProgram } from './serverProgram.ts';

const NO_ANSWER: TestAnswer = { status: 0, headers: new Headers(), body: undefined };

type Tokens = Awaited<ReturnType<typeof refresh>>;

/** A signed-in phone. It uses the last server that runs, where the controller uses the first. */
export class Phone {
  /** Once the test has ended, so that nothing keeps asking. */
  isSwitchedOff = false;

  private constructor(
    private readonly servers: ServerProgram[],
    private tokens: Tokens,
  ) {
    onTestFinished(() => void (this.isSwitchedOff = true));
  }

  static async signUp(servers: ServerProgram[], email = 'owner@example.com'): Promise<Phone> {
    return new Phone(servers, (await signUp(servers[0]!.url, email)).tokens!);
  }

  get url(): string {
    return (this.servers.findLast(({ isRunning }) => isRunning) ?? this.servers[0]!).url;
  }

  get client(): TestClient {
    return new TestClient(this, this.tokens.accessToken);
  }

  /** A server that is dead, or dies before it has answered, gives `NO_ANSWER`. */
  async ask(method: string, path: string, body?: unknown): Promise<TestAnswer> {
    try {
      const answer = await this.client.request(method, path, body);
      if (answer.status !== 401) return answer;
      // A clock that jumps ahead ends the access token.
      const renewed = await refresh(this.url, this.tokens.refreshToken);
      if (renewed.status === 200) this.tokens = renewed;
      return await this.client.request(method, path, body);
    } catch {
      return NO_ANSWER;
    }
  }

  read = async (path: string) => (await this.ask('GET', path)).body;
}
