import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function feelTick(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function feelDone(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
