import { resumeDraft } from '@application/drafts/resume-draft';
import { SUCCEEDED } from '@domain/result';
import { getDraft } from '@tests/support/draft-fixtures';
import { unwrapResult } from '@tests/support/unwrap-result';
import { runWithFault, type Fault, type Outcome } from './faults';
import { assertFilesMatchReferences, assertRowsConsistent, assertSearchMatchesModel } from './invariants';
import { cloneValue, deleteUnusedTags, type CollectionModel, type Model } from './model';
import { readCollection, readDraftContent } from './read-state';
import type { Operation, Step } from './step';
import { restartSystem, type System } from './system';

function assertOutcomeAllowed(outcome: Outcome, { expectedFailure }: Operation, fault: Fault) {
  if (outcome.status === 'killed') return;
  const failure = outcome.status === 'failed' ? outcome.failure : undefined;
  if (failure?.kind === 'storageFull' && ['diskFull', 'pageLimit'].includes(fault.kind)) return;
  expect(failure).toEqual(expectedFailure && { kind: expectedFailure });
  expect(outcome.status).not.toBe('cancelled');
}

/** An operation takes effect whole or not at all. Only a killed one may do either. */
function assertAtomicEffect(outcome: Outcome, operation: Operation, model: Model, actual: CollectionModel) {
  const updated = cloneValue(model.collection);
  if (!operation.expectedFailure) operation.updateCollection?.(updated, actual);
  deleteUnusedTags(updated);
  if (outcome.status === 'killed') expect([model.collection, updated]).toContainEqual(actual);
  else expect(actual).toEqual(outcome.status === 'ok' ? updated : model.collection);
}

/** The draft must come back as one of model.draftVersions, with each photo that all of them have. */
export async function restartAndResumeDraft(model: Model, system: System) {
  await restartSystem(system);
  unwrapResult(await resumeDraft(system.context));

  const content = readDraftContent(system);
  const sharedLabels = model.draftVersions
    .map((draft) => draft?.content.photoLabels ?? [])
    .reduce((labels, otherLabels) => labels.filter((label) => otherLabels.includes(label)));
  const allowedContents = model.draftVersions.map(
    (draft) => draft && { ...draft.content, photoLabels: expect.arrayContaining(sharedLabels) },
  );
  expect(allowedContents).toContainEqual(content);

  const version = model.draftVersions.findLast((draft) => draft?.content.notes === content?.notes);
  model.draft = version && { ...version, content };
  model.draftVersions = [model.draft];
}

export async function assertInvariants(model: Model, system: System) {
  expect(readDraftContent(system)).toEqual(model.draft?.content ?? null);
  assertRowsConsistent(system);
  assertFilesMatchReferences(system, model.collection);
  await assertSearchMatchesModel(system, model.collection);
}

/** The app assigns a recipeId to a new draft, and to a stale one that becomes a new recipe. */
function copyNewRecipeId(model: Model, { context }: System) {
  const recipeId = getDraft(context)?.recipeId;
  if (model.draft === null || model.draft.recipeId === recipeId) return;
  model.draft = { ...model.draft, recipeId, baseContent: null };
}

/** Runs `step` on the app and on the model, compares them, and returns how the operation ended. */
export async function runStep(model: Model, system: System, { createOperation, fault }: Step) {
  copyNewRecipeId(model, system);
  const operation = createOperation(model);
  if (operation === null) return 'skipped';
  model.stepCount += 1;

  const { context, device } = system;
  const runOperation = async () => (await operation.run(context, device)) || SUCCEEDED;
  const outcome = await runWithFault(device, fault, runOperation);
  assertOutcomeAllowed(outcome, operation, fault);

  if (operation.expectedDraft !== undefined && outcome.status !== 'failed') {
    model.draft = operation.expectedDraft;
    model.draftVersions = fault.kind === 'none' ? [model.draft] : [...model.draftVersions, model.draft];
  }
  if (outcome.status === 'killed') await restartAndResumeDraft(model, system);

  const actual = await readCollection(system);
  assertAtomicEffect(outcome, operation, model, actual);
  model.collection = actual;
  await assertInvariants(model, system);
  return outcome.status === 'failed' ? outcome.failure.kind : outcome.status;
}
