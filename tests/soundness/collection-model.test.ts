import fc from 'fast-check';
import { createCommandsArbitrary } from './commands';
import { createModel } from './model';
import { createSystem } from './system';

jest.mock('@noble/hashes/pbkdf2.js', () => jest.requireActual('@tests/support/native-pbkdf2'));

// Shrinking a counterexample takes many times as long as a passing run.
jest.setTimeout(900_000);

/** Set SOUNDNESS_SEED to try other sequences. */
const PARAMETERS = { seed: Number(process.env.SOUNDNESS_SEED ?? 1), numRuns: 40 };

/** Sequences that no longer reached these outcomes would pass without testing any recovery. */
const REQUIRED_OUTCOMES = [
  'saveDraft pageLimit storageFull',
  ...['saveDraft', 'deleteRecipe', 'createBackup', 'mergeFromBackup', 'replaceFromBackup'].flatMap((name) => [
    `${name} none ok`,
    `${name} diskFull storageFull`,
    `${name} kill killed`,
  ]),
];

test('the rows, files, draft and search agree with a model through full disks and restarts', async () => {
  const outcomes = new Set<string>();
  const commandLists = createCommandsArbitrary(({ name, fault }, outcomeName) =>
    outcomes.add(`${name} ${fault.kind} ${outcomeName}`),
  );

  const property = fc.asyncProperty(commandLists, async (commands) => {
    const system = await createSystem();
    try {
      await fc.asyncModelRun(() => ({ model: createModel(), real: system }), commands);
    } finally {
      system.device.sqlDatabase.close();
    }
  });

  await fc.assert(property, PARAMETERS);
  expect(REQUIRED_OUTCOMES.filter((outcome) => !outcomes.has(outcome))).toEqual([]);
});
