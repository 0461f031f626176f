import { JSONParser, TokenType } from '@streamparser/json';

import { INPUT_LIMITS } from '@/constants/inputLimits';
import type { IncomingFile } from '@/platform/contracts';

import { BACKUP_FORMAT, BACKUP_VERSION, BackupError } from './format';

const HEAD_FIELDS = ['format', 'version', 'settings', 'template', 'companies', 'technicians', 'slots'];

export interface ScannedPiece {
  /** The small top-level fields met so far. */
  head: Record<string, unknown>;
  /** The records that ended within this piece. */
  reports: unknown[];
  logos: unknown[];
  share: number;
}

function checkIdentity({ format, version }: Record<string, unknown>): void {
  if (format !== BACKUP_FORMAT) throw new BackupError({ kind: 'notBackup' });
  if (typeof version === 'number' && version > BACKUP_VERSION) throw new BackupError({ kind: 'newer' });
  if (version !== BACKUP_VERSION) throw new BackupError({ kind: 'invalid', path: ['version'] });
}

/** Reads a backup in pieces, and refuses a file that is not whole JSON of a known version. */
export async function* scanJson(file: IncomingFile): AsyncGenerator<ScannedPiece> {
  if (file.size > INPUT_LIMITS.backupBytes) throw new BackupError({ kind: 'tooLarge' });
  const head: Record<string, unknown> = {};
  const records: Record<'reports' | 'logos', unknown[]> = { reports: [], logos: [] };
  const parser = new JSONParser({
    paths: [...HEAD_FIELDS.map((field) => `$.${field}`), '$.reports.*', '$.logos.*'],
    keepStack: false,
  });
  parser.onValue = ({ value, key, stack }) => {
    const list = stack[1]?.key;
    if (list === 'reports' || list === 'logos') records[list].push(value);
    else head[String(key)] = value;
  };

  // An empty list emits no value, yet a file without one must not pass for an empty history.
  let hasReportList = false;
  let lastString: unknown;
  parser.onToken = ({ token, value }) => {
    if (token === TokenType.LEFT_BRACKET && lastString === 'reports') hasReportList = true;
    if (token !== TokenType.COLON) lastString = value;
  };

  const refuse = (kind: 'cutOff' | 'garbled') =>
    new BackupError({ kind: head.format === BACKUP_FORMAT || hasReportList ? kind : 'notBackup' });

  let bytesRead = 0;
  for await (const piece of file.pieces()) {
    try {
      parser.write(piece);
    } catch {
      throw refuse('garbled');
    }
    if ('format' in head && 'version' in head) checkIdentity(head);
    bytesRead += piece.length;
    yield {
      head,
      reports: records.reports.splice(0),
      logos: records.logos.splice(0),
      share: bytesRead / file.size,
    };
  }
  if (!parser.isEnded) throw refuse('cutOff');
  checkIdentity(head);
  if (!hasReportList) throw new BackupError({ kind: 'invalid', path: ['reports'] });
}
