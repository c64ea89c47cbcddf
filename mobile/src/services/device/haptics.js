import HapticFeedback from 'react-native-haptic-feedback';

export const haptics = {
  tick: () => HapticFeedback.trigger('impactLight'),
  success: () => HapticFeedback.trigger('notificationSuccess'),
};
