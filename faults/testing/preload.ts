// Loaded before a program, to shift its wall clock as a wrong or a corrected system clock would.

const RealDate = Date;
let skewMs = Number(process.env.SKEW_MS);
const now = () => RealDate.now() + skewMs;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, subclass) =>
    Reflect.construct(target, args.length > 0 ? args : [now()], subclass),
  get: (target, name) => (name === 'now' ? now : Reflect.get(target, name)),
});

process.on('message', (message: { skewMs?: number }) => (skewMs = message.skewMs ?? skewMs));
// A harness that is itself killed leaves nothing running.
process.on('disconnect', () => process.exit());
// Listening to the harness must not keep a program that was asked to stop from ending.
process.once('SIGTERM', () => process.channel?.unref());
// The file size limit that stands for a full disk comes with a signal, which a full disk does not.
process.on('SIGXFSZ', () => {});
