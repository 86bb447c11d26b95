import type { Failure } from '@domain/failure';

/** The message for each kind of `Cause`. */
export type FailureMessages<Cause extends Failure> = Record<Cause['kind'], string>;
