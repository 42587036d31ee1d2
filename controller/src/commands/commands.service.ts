import type { CommandError, CommandRequest } from '@boiler/shared/contract/command';
import type { BootTime, CommandAnswer } from '@boiler/shared/contract/link';
import type { IsInTime } from '../boiler/boiler.service.ts';
import { messageOf, type ControllerContext } from '../context.ts';
import type { Link } from '../link/link.client.ts';
import type { Routine } from '../routine.ts';
import { reasonFor, Refusal } from './refusal.ts';

/** The server repeats a command for 30 s at most, and nobody sends this many in that time. */
const REMEMBERED_ANSWERS = 50;

export type Verdict = 'accept' | 'reject' | 'never';

/** Runs each command at most once and never past its deadline, and repeats its answer until noted. */
export class Commands {
  private readonly running = new Set<string>();

  constructor(
    private readonly context: ControllerContext,
    private readonly link: Link,
    private readonly routine: Routine,
    private readonly verdict: () => Verdict = () => 'accept',
  ) {}

  async receive(command: CommandRequest, deadline: BootTime): Promise<void> {
    const { id } = command;
    const verdict = this.verdict();
    if (this.running.has(id) || verdict === 'never') return;

    const known = this.context.saved.value.answers.find((answer) => answer.id === id);
    if (known) return this.send(known);

    this.running.add(id);
    try {
      // If the controller dies from here on, this is the answer that its next start gives.
      this.remember({ id, error: 'interrupted' });
      const error = verdict === 'reject' ? 'refused' : await this.outcomeOf(command, deadline);
      this.remember({ id, error });
      this.send({ id, error });
      // After the answer, or a server that still has the cloud link as off would drop the report.
      if (command.type === 'settings') this.routine.retune();
    } finally {
      this.running.delete(id);
    }
  }

  noted(id: string): void {
    const { saved } = this.context;
    const answers = saved.value.answers.map((answer) =>
      answer.id === id ? { ...answer, noted: true } : answer,
    );
    saved.update({ answers });
  }

  repeatAnswers(): void {
    for (const answer of this.context.saved.value.answers) {
      if (!answer.noted && !this.running.has(answer.id)) this.send(answer);
    }
  }

  private async outcomeOf(command: CommandRequest, deadline: BootTime) {
    const { bootId, time, events } = this.context;
    const isInTime = () => deadline.bootId === bootId && time.uptimeMs() < deadline.uptimeMs;
    try {
      await this.run(command, isInTime);
      return null;
    } catch (error) {
      const reason = reasonFor(error);
      if (!reason) events.emit('trouble', `A command failed. ${messageOf(error)}`);
      return reason ?? ('refused' satisfies CommandError);
    }
  }

  private async run(command: CommandRequest, isInTime: IsInTime): Promise<void> {
    const { saved } = this.context;
    const { pairing } = saved.value;
    if (!isInTime()) throw new Refusal('expired');
    if (!pairing) throw new Refusal('refused');

    if (command.type === 'settings') {
      const settings = { ...pairing.settings, ...command.payload };
      saved.update({ pairing: { ...pairing, settings } });
    } else {
      if (!pairing.settings.cloudEnabled) throw new Refusal('refused');
      await this.routine.perform(command, isInTime);
    }
  }

  private remember(answer: CommandAnswer): void {
    const { saved } = this.context;
    const others = saved.value.answers.filter(({ id }) => id !== answer.id);
    const kept = others.filter(
      ({ noted }, index) => !noted || others.length - index < REMEMBERED_ANSWERS,
    );
    saved.update({ answers: [...kept, { ...answer, noted: false }] });
  }

  private send({ id, error }: CommandAnswer): void {
    this.link.send({ type: 'command:answered', payload: { id, error } });
  }
}
