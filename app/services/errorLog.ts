import { z } from 'zod';

import type { KeyValueStore } from '@/platform/contracts';

const KEY = 'error-log';
const MAX_ENTRIES = 20;
const MAX_FRAMES = 8;
const MAX_CAUSES = 4;

/** The engine words these itself, and ours name a key or a reason. Any other message may quote a report. */
const SAFE_MESSAGES = [
  'TypeError',
  'RangeError',
  'ReferenceError',
  'RuleError',
  'CorruptValueError',
  'StoreUnavailableError',
];

const STORAGE_CAUSE = /SQLITE_\w+|disk is full|CursorWindow|^Failed to [a-z ]+/;

const entriesSchema = z.array(z.object({ at: z.string(), text: z.string() }));

let entries: z.infer<typeof entriesSchema> = [];
let storage: KeyValueStore | undefined;

function summarise(error: Error): string {
  if (error instanceof z.ZodError) return `${error.issues[0]?.code} at ${error.issues[0]?.path.join('.')}`;
  if ('code' in error) return String(error.code);
  // AsyncStorage gives no code, and its messages can go on to quote the value.
  if ('key' in error) return STORAGE_CAUSE.exec(error.message)?.[0] ?? '';
  return SAFE_MESSAGES.includes(error.name) ? error.message.replace(/["'`].*["'`]/s, '…') : '';
}

function describe(error: unknown, depth = 0): string[] {
  if (!(error instanceof Error || error instanceof z.ZodError)) return [typeof error];
  const frames = (error.stack ?? '').replace(error.message, '').match(/^\s+at .{1,200}/gm) ?? [];
  const cause = error.cause && depth < MAX_CAUSES ? ['caused by', ...describe(error.cause, depth + 1)] : [];
  return [`${error.name} ${summarise(error)}`.trim(), ...frames.slice(0, MAX_FRAMES), ...cause];
}

/** Keeps the kind, place and causes of a failure, never what the user entered. Fits into `.catch`. */
export function recordError(error: unknown): undefined {
  const text = describe(error).join('\n');
  // A failing autosave or a damaged page comes again and again.
  if (entries.at(-1)?.text === text) return;
  entries = [...entries.filter((entry) => entry.text !== text), { at: new Date().toISOString(), text }].slice(
    -MAX_ENTRIES,
  );
  // Where this fails too, the entry is still in memory to be shared.
  storage?.set([[KEY, JSON.stringify(entries)]]).catch(() => {});
}

/** Until the app's data has opened, failures stay in memory: a failed start writes nothing. */
export async function persistErrorLog(store: KeyValueStore | undefined): Promise<void> {
  storage = undefined;
  const stored = await store
    ?.get(KEY)
    .then((text) => entriesSchema.parse(JSON.parse(text ?? '[]')))
    .catch(recordError);
  const earlier = stored?.filter(({ text }) => !entries.some((entry) => entry.text === text)) ?? [];
  entries = [...earlier, ...entries].slice(-MAX_ENTRIES);
  storage = store;
}

export const loggedErrors = () => entries;
