/** A failure that the user can mend. The command prints its message, without a stack, and exits 1. */
export class UserError extends Error {
  override name = 'UserError';
}
