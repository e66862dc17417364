import { OperatorError } from '../../errors';

/** A reason not to import, in words for the operator. */
export class ImportRefused extends OperatorError {}
