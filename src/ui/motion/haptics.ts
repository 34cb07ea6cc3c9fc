import * as Haptics from 'expo-haptics';

const PLAYERS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticKind = keyof typeof PLAYERS;

export function playHaptic(kind: HapticKind): void {
  // The call rejects on a device without a vibration motor, which must not fail the user's action.
  PLAYERS[kind]().catch(() => undefined);
}
