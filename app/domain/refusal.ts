type RefusalReason =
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
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}
