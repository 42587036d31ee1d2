import {
  closeSync,
  existsSync,
  fsyncSync,
  openSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { z } from 'zod';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ version: z.int(), content: z.unknown() });

/** A rename survives a power cut only once its folder is flushed too. Windows has no such call. */
function flushFolder(folder: string): void {
  if (process.platform === 'win32') return;
  const descriptor = openSync(folder, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** A small JSON document that is on disk, whole, before anyone sees a change to it. */
export class SavedFile<Content extends object> {
  private content: Content;

  constructor(
    private readonly path: string,
    private readonly schema: z.ZodType<Content>,
    initial: () => Content,
  ) {
    this.content = existsSync(path) ? this.load() : this.store(initial());
  }

  get value(): Readonly<Content> {
    return this.content;
  }

  update(changes: Partial<Content>): void {
    const next = { ...this.content, ...changes };
    if (JSON.stringify(next) !== JSON.stringify(this.content)) this.content = this.store(next);
  }

  private store(content: Content): Content {
    // What the next start could not load must not be written.
    this.schema.parse(content);
    const text = JSON.stringify({ version: FORMAT_VERSION, content });
    // `writeFileSync` fails where a filling disk takes only a part, which a single write would not.
    const draft = `${this.path}.draft`;
    writeFileSync(draft, text, { mode: 0o600, flush: true });
    renameSync(draft, this.path);
    flushFolder(dirname(this.path));
    return content;
  }

  private load(): Content {
    const text = readFileSync(this.path, 'utf8');
    const { version, content } = this.orDamaged(() => envelopeSchema.parse(JSON.parse(text)));
    if (version > FORMAT_VERSION) {
      throw new Error(`${this.path} was written by a newer boiler-monitor. Update this one.`);
    }
    return this.orDamaged(() => this.schema.parse(content));
  }

  private orDamaged<Parsed>(parse: () => Parsed): Parsed {
    try {
      return parse();
    } catch (cause) {
      throw new Error(
        `${this.path} is damaged. Put a copy of it back, or move its folder away and pair again.`,
        { cause },
      );
    }
  }
}
