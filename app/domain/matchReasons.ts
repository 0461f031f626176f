import truncate from 'lodash/truncate';

import { oneLine } from './formats';
import type { ReportSummary } from './reportSummary';
import { cardText, type SearchQuery } from './search';
import { foldText, holdsWord, type Spellings } from './textMatch';

const WORDS_BEFORE = 3;
const WORDS_AFTER = 5;
const MAX_WORD_LENGTH = 60;

export interface MatchReason {
  field: 'orderReference' | 'signerName' | 'materials' | 'notes';
  /** The words around the hit, as they were typed. */
  excerpt: { text: string; isHit: boolean }[];
}

const OMISSION = { text: '…', isHit: false };

/** Where the typed words are that the report's card would not show. */
export function matchReasons(report: ReportSummary, query: SearchQuery): MatchReason[] {
  const shown = cardText(report);
  let unexplained = query.words.filter((word) => !holdsWord(shown, word));
  const reasons: MatchReason[] = [];

  function holdsAny(text: string, words: Spellings[]): boolean {
    const folded = foldText(text);
    return words.some((word) => holdsWord(folded, word));
  }

  function explain(field: MatchReason['field'], text: string): void {
    if (unexplained.length === 0 || !holdsAny(text, unexplained)) return;
    const words = oneLine(text).split(' ');
    for (const [index, candidate] of words.entries()) {
      if (unexplained.length === 0) return;
      if (!holdsAny(candidate, unexplained)) continue;
      const [from, to] = [Math.max(0, index - WORDS_BEFORE), index + WORDS_AFTER + 1];
      const around = words.slice(from, to);
      const excerpt = around.map((word) => ({
        text: truncate(word, { length: MAX_WORD_LENGTH, omission: OMISSION.text }),
        isHit: holdsAny(word, unexplained),
      }));
      if (from > 0) excerpt.unshift(OMISSION);
      if (to < words.length) excerpt.push(OMISSION);
      reasons.push({ field, excerpt });
      unexplained = unexplained.filter((word) => !holdsAny(around.join(' '), [word]));
    }
  }

  explain('orderReference', report.orderReference);
  explain('signerName', report.signerName);
  for (const name of report.materials) explain('materials', name);
  explain('notes', report.notes);
  return reasons;
}
