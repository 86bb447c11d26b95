import { IconButton } from '@presentation/components/buttons/icon-button';
import { playSelectionHaptic } from '@presentation/haptics';
import { mealPlanStrings } from '@presentation/strings/meal-plan';
import type { ReactNode } from 'react';

interface WeekButtonsProps {
  /** Counts weeks from the current one. */
  weekOffset: number;
  onChange: (weekOffset: number) => void;
}

export function WeekButtons({ weekOffset, onChange }: WeekButtonsProps): ReactNode {
  function shiftWeek(weekCount: number): void {
    playSelectionHaptic();
    onChange(weekOffset + weekCount);
  }

  return (
    <>
      <IconButton icon="chevron-back" label={mealPlanStrings.previousWeek} onPress={() => shiftWeek(-1)} />
      <IconButton icon="chevron-forward" label={mealPlanStrings.nextWeek} onPress={() => shiftWeek(1)} />
    </>
  );
}
