import type { MessageKey, Translate } from '@/locales';

type ReasonOf<Key> = Key extends `rule.${infer Reason}` ? Reason : never;

/** A rule said no. The reason names the message that the user reads, and `values` fill it in. */
export class RuleError extends Error {
  override name = 'RuleError';

  constructor(
    readonly reason: ReasonOf<MessageKey>,
    readonly values?: Parameters<Translate>[1],
  ) {
    super(reason);
  }
}
