import type { Failure } from './failure';

interface Succeeded<Value> {
  status: 'ok';
  value: Value;
}

interface Failed<Cause extends Failure> {
  status: 'failed';
  failure: Cause;
}

interface Cancelled {
  status: 'cancelled';
}

export type Result<Value = void, Cause extends Failure = Failure> = Succeeded<Value> | Failed<Cause>;

/** The result of an operation that the user can cancel. Cancellation is not a failure. */
export type CancellableResult<Value = void, Cause extends Failure = Failure> =
  Result<Value, Cause> | Cancelled;

export function succeedWith<Value>(value: Value): Succeeded<Value> {
  return { status: 'ok', value };
}

export function failWith<const Cause extends Failure>(failure: Cause): Failed<Cause> {
  return { status: 'failed', failure };
}

export const SUCCEEDED: Succeeded<void> = { status: 'ok', value: undefined };

export const CANCELLED: Cancelled = { status: 'cancelled' };
