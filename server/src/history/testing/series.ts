import type { OperatingState } from '@boiler/shared/contract/status';
import type { TestController } from '../../testing/testController.ts';

interface Series {
  from: number;
  everyMs: number;
  count: number;
}

/** Reports that waited out an outage, made now and still to be sent. */
export const backlogOf = (
  controller: TestController,
  { from, everyMs, count }: Series,
  stateAt: (index: number) => Partial<OperatingState> = () => ({}),
) =>
  Array.from({ length: count }, (_, index) =>
    controller.makeReport(stateAt(index), { at: from + index * everyMs, backlog: true }),
  );
