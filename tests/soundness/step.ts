import type { AppContext } from '@application/app-context';
import type { Failure } from '@domain/failure';
import type { CancellableResult } from '@domain/result';
import type { TestDevice } from '@tests/support/test-device';
import fc from 'fast-check';
import { createFaultArbitrary, type Fault } from './faults';
import type { CollectionModel, DraftModel, Model } from './model';

/** An action of the user, and the effect that it must have. */
export interface Operation {
  run(context: AppContext, device: TestDevice): Promise<CancellableResult<unknown> | void>;
  /** Changes `expected`, a copy of the model's collection. `actual` only supplies new ids and file names. */
  updateCollection?(expected: CollectionModel, actual: CollectionModel): void;
  /** Set by an operation that writes the draft. Null means that it ends the draft. */
  expectedDraft?: DraftModel | null;
  /** Set when the app must refuse the operation. */
  expectedFailure?: Failure['kind'];
}

export interface Step {
  name: string;
  parameters: object;
  fault: Fault;
  /** Returns null when `model` has nothing that the step could act on. */
  createOperation(model: Model): Operation | null;
}

interface StepDefinition<Parameters> {
  name: string;
  parameters: { [Name in keyof Parameters]: fc.Arbitrary<Parameters[Name]> };
  /** Faults are spread over this many storage calls. The default covers one short transaction. */
  maxCallCount?: number;
  createOperation(model: Model, parameters: Parameters): Operation | null;
}

export function defineStep<Parameters extends object>(definition: StepDefinition<Parameters>) {
  const { name, maxCallCount = 8, createOperation } = definition;
  return fc
    .tuple(fc.record<Parameters>(definition.parameters), createFaultArbitrary(maxCallCount))
    .map(([parameters, fault]): Step => ({
      name,
      parameters,
      fault,
      createOperation: (model) => createOperation(model, parameters as Parameters),
    }));
}
