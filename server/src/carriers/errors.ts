import { ProblemError } from '../http/problems.ts';

export class UnknownCarrierError extends ProblemError {
  constructor(carrierId: string) {
    super(404, `No register lists the carrier with id "${carrierId}"`);
  }
}
