// What the app asks of each device feature that has a browser twin.

export interface KeyValueStore {
  /** False while another instance of the app, such as a second tab, uses the store. */
  claim(): Promise<boolean>;
  get(key: string): Promise<string | undefined>;
  /** Only each single entry is atomic. A short value may come back with spaces after it. */
  set(entries: [string, string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

/** Base64 PNG files by name. */
export interface LogoFolder {
  read(name: string): Promise<string | undefined>;
  add(name: string, png: string): Promise<void>;
  remove(names: string[]): Promise<void>;
}

export interface IncomingFile {
  size: number;
  pieces(): AsyncIterable<Uint8Array>;
}

export interface OutgoingFile {
  append(text: string): Promise<void>;
  share(): Promise<void>;
}

export interface BackupFiles {
  pick(): Promise<IncomingFile | undefined>;
  create(name: string): Promise<OutgoingFile>;
}

export type DictationFailure = 'denied' | 'unavailable' | 'needsFullBuild' | 'failed';

export interface DictationListener {
  onResult(text: string): void;
  /** Called once, also when dictation could not start. */
  onEnd(failure?: DictationFailure): void;
  onPartial(text: string): void;
  /** Android could listen in `locale` once its system has downloaded the model. */
  onModelMissing(locale: string, download: () => Promise<unknown>): void;
}

export interface DictationRun {
  locale: string;
  stop(): void;
}

export type StartDictation = (
  language: string,
  listener: DictationListener,
) => Promise<DictationRun | undefined>;
