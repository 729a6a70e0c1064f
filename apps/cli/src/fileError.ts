import { getSystemErrorMap } from 'node:util';
import { UserError } from './UserError';

/** Words a failed file operation as "Cannot read FILE: no such file or directory." */
export function fileError(verb: 'read' | 'write', file: string, cause: unknown): UserError {
  const { errno, message } = cause as NodeJS.ErrnoException;
  const reason = (errno && getSystemErrorMap().get(errno)?.[1]) || message;
  return new UserError(`Cannot ${verb} ${file}: ${reason}.`, { cause });
}
