// A server in a process of its own, for a test to kill. Its clock stands still at the usual start.
import { ManualClock } from '@boiler/shared/testing/manualClock';
import { startServer } from '../../server.ts';

const { url } = await startServer({ ...JSON.parse(process.argv[2]!), clock: new ManualClock() });
process.send!(url);
