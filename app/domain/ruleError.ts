type RuleErrorReason =
  | 'signed'
  | 'incomplete'
  | 'tooManyRows'
  | 'notesFull'
  | 'noTechnician'
  | 'companyInUse'
  | 'lastCompany'
  | 'notSaved'
  | 'unreadable';

/** A rule said no. The reason names the message that the user reads. */
export class RuleError extends Error {
  constructor(readonly reason: RuleErrorReason) {
    super(reason);
  }
}
