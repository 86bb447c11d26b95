import fc from 'fast-check';
import type { Model } from './model';
import { readCollection } from './read-state';
import { assertInvariants, restartAndResumeDraft, runStep } from './run-step';
import type { Step } from './step';
import { createBackupStep, RESTORE_STEPS } from './steps/backup-steps';
import { COOKBOOK_ENTRY_STEPS } from './steps/cookbook-entry-steps';
import { COOKBOOK_STEPS, createCookbookStep, setCoverStep } from './steps/cookbook-steps';
import { bulkDeleteStep, deleteRecipeStep } from './steps/delete-steps';
import {
  addPhotoStep,
  discardDraftStep,
  removePhotoStep,
  saveDraftStep,
  typeDraftStep,
} from './steps/draft-steps';
import { MEAL_PLAN_STEPS } from './steps/meal-plan-steps';
import { TAG_STEPS } from './steps/tag-steps';
import type { System } from './system';

type Command = fc.AsyncCommand<Model, System>;
type StepListener = (step: Step, outcomeName: string) => void;

const SINGLE_STEPS = [
  saveDraftStep,
  deleteRecipeStep,
  bulkDeleteStep,
  createBackupStep,
  ...TAG_STEPS,
  ...COOKBOOK_STEPS,
  ...COOKBOOK_ENTRY_STEPS,
  ...MEAL_PLAN_STEPS,
  ...RESTORE_STEPS,
];

const anyStep = fc.oneof(...SINGLE_STEPS);
const photoStep = fc.oneof(addPhotoStep, removePhotoStep);

/** Each sequence is one command. They reach states that independent steps would rarely build. */
const STEP_SEQUENCES = [
  [typeDraftStep, saveDraftStep],
  [typeDraftStep, addPhotoStep, saveDraftStep, typeDraftStep, addPhotoStep, saveDraftStep],
  [typeDraftStep, addPhotoStep, photoStep, saveDraftStep],
  [typeDraftStep, removePhotoStep, saveDraftStep],
  [typeDraftStep, photoStep],
  [typeDraftStep, photoStep, discardDraftStep],
  [typeDraftStep, deleteRecipeStep, saveDraftStep],
  [typeDraftStep, addPhotoStep, saveDraftStep, createCookbookStep, setCoverStep],
  [createBackupStep, anyStep, deleteRecipeStep, anyStep, fc.oneof(...RESTORE_STEPS)],
  ...SINGLE_STEPS.map((step) => [step]),
];

const RESTART_COMMAND: Command = {
  check: () => true,
  async run(model, system) {
    await restartAndResumeDraft(model, system);
    expect(await readCollection(system)).toEqual(model.collection);
    await assertInvariants(model, system);
  },
  toString: () => '\nrestart',
};

function formatStep({ name, parameters, fault }: Step) {
  return `\n${name} ${JSON.stringify(parameters)} with fault ${JSON.stringify(fault)}`;
}

function createCommand(steps: Step[], onStep: StepListener): Command {
  return {
    check: (model) => steps[0].createOperation(model) !== null,
    async run(model, system) {
      for (const step of steps) onStep(step, await runStep(model, system, step));
    },
    toString: () => steps.map(formatStep).join(''),
  };
}

export function createCommandsArbitrary(onStep: StepListener) {
  const commands = STEP_SEQUENCES.map((sequence) =>
    fc.tuple(...sequence).map((steps) => createCommand(steps, onStep)),
  );
  return fc.commands([...commands, fc.constant(RESTART_COMMAND)], { maxCommands: 80, size: 'max' });
}
