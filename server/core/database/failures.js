import pg from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';
import { ApiError } from '../errors.js';
import { isLoss } from './link.js';

const refusals = new Map();

/** Says how to refuse a write that the named constraint turns away. */
export const onViolation = (constraint, refusal) => refusals.set(constraint, refusal);

// SQLSTATE classes: 08 is a lost connection, 53 a lack of resources, 57 a shutdown, 40 a deadlock.
// 25P03 ends a transaction that was left waiting.
const DOWN = /^(08|53|57|25P03)/;

/** The refusal that a database error stands for, if it stands for one. */
export function refusalFor(error) {
  const {
    constraint,
    code = '',
    severity,
  } = error.parent ?? (error instanceof pg.DatabaseError ? error : {});
  // The rate limiter, and Sequelize while it sets a connection up, pass the driver's errors on as they are.
  const neverAnswered = isLoss(error) || (error instanceof DatabaseError && !severity);
  if (error instanceof ConnectionError || neverAnswered || DOWN.test(code))
    return new ApiError(503, 'unavailable');
  if (code.startsWith('40')) return new ApiError(503, 'busy');
  // Such as the size of a text's search index, which some characters swell.
  if (code === '54000') return new ApiError(422, 'too_intricate');
  return refusals.get(constraint)?.();
}
