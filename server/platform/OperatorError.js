/** A fault that the operator can mend. The command prints its message, which says how, and no stack. */
export class OperatorError extends Error {}
