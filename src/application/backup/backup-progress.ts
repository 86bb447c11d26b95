import type { ArchiveOptions } from '@domain/device/archiver';
import type { CountProgress, LongOperationOptions } from '../long-operation';

/** The part of its operation's progress bar that each phase fills. */
const PHASE_RANGES = {
  // createBackup
  readingRecipes: [0, 0.05],
  copyingPhotos: [0.05, 0.3],
  zipping: [0.3, 0.35],
  derivingEncryptionKey: [0.35, 0.65],
  encrypting: [0.65, 1],
  // stageBackup
  derivingDecryptionKey: [0, 0.45],
  decrypting: [0.45, 0.85],
  extracting: [0.85, 0.92],
  validating: [0.92, 1],
  // restoreBackup
  installingPhotos: [0, 0.6],
  writingRecipes: [0.6, 1],
} as const;

export type BackupPhase = keyof typeof PHASE_RANGES;

/** The counts belong to the phase, and `fraction` to the whole operation. */
export interface BackupProgress extends CountProgress {
  phase: BackupPhase;
  fraction: number;
}

export type BackupOptions = LongOperationOptions<BackupProgress>;

export function createPhaseOptions(options: BackupOptions, phase: BackupPhase): LongOperationOptions {
  const [start, end] = PHASE_RANGES[phase];
  return {
    signal: options.signal,
    onProgress({ completedCount, totalCount }) {
      const fraction = start + ((end - start) * completedCount) / totalCount;
      options.onProgress({ phase, completedCount, totalCount, fraction: Math.min(fraction, end) });
    },
  };
}

export function createArchiveOptions(options: BackupOptions, phase: BackupPhase): ArchiveOptions {
  const { signal, onProgress } = createPhaseOptions(options, phase);
  return { signal, onProgress: (fraction) => onProgress({ completedCount: fraction, totalCount: 1 }) };
}
