import * as Haptics from 'expo-haptics';

const FEEDBACK = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  choice: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  destructive: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export type Haptic = keyof typeof FEEDBACK;

/** A device with no motor stays still. */
export const buzz = (kind: Haptic) => void FEEDBACK[kind]().catch(() => undefined);
