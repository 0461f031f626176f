import { JSONParser, TokenType } from '@streamparser/json';

import { BACKUP_LIMITS } from '@/constants/inputLimits';
import type { IncomingFile } from '@/platform/contracts';

import { CURRENT_FORMAT } from '../formats/migrations';
import { BACKUP_FORMAT, BackupError, LISTS, SETUP_FIELDS, type ListName } from './format';

const HEAD_FIELDS = ['format', 'version', 'exportedAt', 'lists', ...SETUP_FIELDS];

export interface ScannedPiece {
  /** The small top-level fields met so far. */
  head: Record<string, unknown>;
  /** The top-level lists met so far, also the empty ones. */
  lists: Set<unknown>;
  /** The records that ended within this piece. */
  records: [ListName, unknown][];
  share: number;
}

function checkIdentity({ format, version }: Record<string, unknown>): void {
  if (format !== BACKUP_FORMAT) throw new BackupError({ kind: 'notBackup' });
  if (!Number.isInteger(version) || Number(version) < 1)
    throw new BackupError({ kind: 'invalid', path: ['version'] });
  if (Number(version) > CURRENT_FORMAT) throw new BackupError({ kind: 'newer' });
}

/** Reads a backup in pieces. Refuses a file that is not whole JSON of a known version, or would fill the memory. */
export async function* scanJson(file: IncomingFile): AsyncGenerator<ScannedPiece> {
  if (file.size > BACKUP_LIMITS.fileBytes) throw new BackupError({ kind: 'tooLarge' });
  const head: Record<string, unknown> = {};
  const lists = new Set<unknown>();
  const records: ScannedPiece['records'] = [];
  const parser = new JSONParser({
    paths: [...HEAD_FIELDS.map((field) => `$.${field}`), ...LISTS.map((list) => `$.${list}.*`)],
    keepStack: false,
  });

  let depth = 0;
  let lastString: unknown;
  let tokenBytes = 0;
  let recordBytes = 0;
  let recordTokens = 0;
  parser.onValue = ({ value, key, stack }) => {
    recordBytes = recordTokens = 0;
    const list = LISTS.find((name) => name === stack[1]?.key);
    if (list) records.push([list, value]);
    else head[String(key)] = value;
  };
  parser.onToken = ({ token, value }) => {
    tokenBytes = 0;
    if (++recordTokens > BACKUP_LIMITS.recordTokens) throw new BackupError({ kind: 'recordTooLarge' });
    if (token === TokenType.STRING) lastString = value;
    else if (token === TokenType.RIGHT_BRACKET || token === TokenType.RIGHT_BRACE) depth--;
    else if (token === TokenType.LEFT_BRACKET || token === TokenType.LEFT_BRACE) {
      if (depth === 1 && token === TokenType.LEFT_BRACKET) lists.add(lastString);
      if (++depth > BACKUP_LIMITS.depth) throw new BackupError({ kind: 'tooDeep' });
    }
  };

  const refuse = (kind: 'cutOff' | 'garbled') =>
    new BackupError({ kind: head.format === BACKUP_FORMAT || lists.has('reports') ? kind : 'notBackup' });

  let bytesRead = 0;
  for await (const piece of file.pieces()) {
    tokenBytes += piece.length;
    recordBytes += piece.length;
    bytesRead += piece.length;
    try {
      parser.write(piece);
    } catch (error) {
      throw error instanceof BackupError ? error : refuse('garbled');
    }
    if (tokenBytes > BACKUP_LIMITS.textBytes) throw new BackupError({ kind: 'textTooLong' });
    if (recordBytes > BACKUP_LIMITS.recordBytes) throw new BackupError({ kind: 'recordTooLarge' });
    if ('format' in head && 'version' in head) checkIdentity(head);
    yield { head, lists, records: records.splice(0), share: bytesRead / file.size };
  }
  if (!parser.isEnded) throw refuse('cutOff');
  checkIdentity(head);
}
