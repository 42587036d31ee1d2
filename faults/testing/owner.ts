import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Command } from '@boiler/shared/contract/command';
import { BOILER_SET_RANGE_C } from '@boiler/shared/contract/limits';
import type { Week } from '@boiler/shared/contract/schedule';
import { everyDay } from '@boiler/shared/schedule/testing/weeks';
import type { Phone } from './phone.ts';

/** Paces the load, and keeps it under the rate limit of commands. */
const PAUSE_MS = 60;

interface SentCommand {
  id: string;
  setC?: number;
  /** When the phone knew that the server had it, on the harness's monotonic clock. */
  takenAt?: number;
  /** When the boiler was given its value. */
  ranAt: number[];
  outcome?: Command;
}

/** Keeps logging refills, sending setpoints and saving schedules, and notes what it was promised. */
export class Owner {
  readonly refills: string[] = [];
  readonly commands: SentCommand[] = [];
  /** The accepted weeks, by the revision that each became. */
  readonly weeks = new Map<number, Week>();
  /** Each breach of a promise that the owner saw along the way. */
  readonly complaints: string[] = [];
  private isBusy = true;
  private chores: Promise<unknown> | undefined;

  constructor(
    private readonly phone: Phone,
    private readonly path: string,
  ) {}

  begin(): void {
    const chores = [this.logRefill, this.changeSetpoint, this.saveSchedule].map(async (chore) => {
      for (let turn = 0; this.isBusy; turn++) await chore.call(this, turn).then(this.pause);
    });
    this.chores = Promise.all(chores);
  }

  /** Resolves once every command that was taken has resolved. */
  async finish(): Promise<void> {
    this.isBusy = false;
    await this.chores;
  }

  noteSetpoint(setC: number): void {
    const command = this.commands.findLast((sent) => sent.setC === setC);
    if (command) command.ranAt.push(performance.now());
    else this.complaints.push(`Nobody asked for ${setC} °C`);
  }

  private readonly pause = () => sleep(PAUSE_MS);

  /** Sends the same request again until a server has answered it, as the app's Retry does. */
  private async insist(method: string, path: string, body?: unknown) {
    for (;;) {
      const answer = await this.phone.ask(method, this.path + path, body);
      if (![0, 401, 500, 503].includes(answer.status)) return answer;
      if (this.phone.isSwitchedOff) return answer;
      await this.pause();
    }
  }

  private async logRefill() {
    const id = randomUUID();
    const { status } = await this.insist('POST', '/refills', { id, kg: 15 });
    if (status === 201) this.refills.push(id);
    else this.complaints.push(`A refill was answered with ${status}`);
    await sleep(4 * PAUSE_MS);
  }

  private async changeSetpoint(turn: number) {
    const { min, max } = BOILER_SET_RANGE_C;
    const payload = { setC: min + (turn % (max - min + 1)) };
    await this.send('POST', '/commands', { type: 'boilerSet', payload }, payload.setC);
  }

  private async saveSchedule(turn: number) {
    const { revision, days: shown } = (await this.insist('GET', '/schedules/ch')).body ?? {};
    this.checkWeek(revision, shown);
    const days = everyDay(`06:00-08:00@${40 + (turn % 40)}`);
    const outcome = await this.send('PUT', '/schedules/ch', { days, revision });
    if (outcome?.state === 'accepted') this.weeks.set(revision + 1, days);
  }

  checkWeek(revision: number, days: Week): void {
    const accepted = Math.max(0, ...this.weeks.keys());
    const isAltered = JSON.stringify(days) !== JSON.stringify(this.weeks.get(revision) ?? days);
    if (revision < accepted || isAltered) this.complaints.push(`Week ${accepted} was lost`);
  }

  private async send(method: string, path: string, body: object, setC?: number) {
    const sent: SentCommand = { id: randomUUID(), setC, ranAt: [] };
    this.commands.push(sent);
    let answer = await this.insist(method, path, { id: sent.id, ...body });
    if (answer.status !== 200) return undefined;

    sent.takenAt = performance.now();
    while (answer.body?.resolvedAt === null) {
      await this.pause();
      answer = await this.insist('GET', `/commands/${sent.id}`);
    }
    if (answer.status === 200) sent.outcome = answer.body;
    else this.complaints.push(`A command that was taken is now ${answer.status}`);
    return sent.outcome;
  }
}
