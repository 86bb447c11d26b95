import * as Haptics from 'expo-haptics';

/** For a changed selection or a stepper step. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

/** For the start of a drag or a long press. */
export function playImpactHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
