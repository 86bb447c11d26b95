import type { CancellableResult } from '@domain/result';
import { inspect } from 'node:util';

export function unwrapResult<Value>(result: CancellableResult<Value>): Value {
  if (result.status !== 'ok') throw new Error(`Expected status ok, received ${inspect(result)}`);
  return result.value;
}
