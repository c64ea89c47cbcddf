import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { PANEL_WIDTH } from '../theme/layout';
import { Colors, Radius, Space } from '../theme/theme';
import AppText from './AppText';
import TextButton from './TextButton';
import { useShownToasts } from './ToastProvider';
import { useAnnouncement } from './useAnnouncement';

const MOST_AT_ONCE = 3;

const Toast = ({ message, action, hide }) => {
  useAnnouncement(action ? `${message}. ${action.title} is available.` : message);
  const act = () => {
    hide();
    action.onPress();
  };
  return (
    <View role="alert" style={styles.toast}>
      <AppText style={styles.message}>{message}</AppText>
      {action && <TextButton title={action.title} onPress={act} />}
    </View>
  );
};

/** Draws the toasts at the foot of its parent. A sheet covers the app, so it draws them instead. */
const Toasts = ({ isInSheet = false, style }) => {
  const { toasts, isSheetOpen, setSheetOpen } = useShownToasts();

  useEffect(() => {
    if (!isInSheet) return undefined;
    setSheetOpen(true);
    return () => setSheetOpen(false);
  }, [isInSheet, setSheetOpen]);

  if (isInSheet !== isSheetOpen || toasts.length === 0) return null;
  return (
    <View style={[styles.stack, style]}>
      {toasts.slice(-MOST_AT_ONCE).map(({ key, ...toast }) => (
        <Toast key={key} {...toast} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    alignItems: 'center',
    gap: Space.sm,
    paddingHorizontal: Space.lg,
    paddingBottom: Space.md,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    width: '100%',
    maxWidth: PANEL_WIDTH,
    paddingHorizontal: Space.lg,
    borderRadius: Radius.card,
    borderWidth: 1,
    borderColor: Colors.outline,
    backgroundColor: Colors.floating,
  },
  message: { flex: 1, paddingVertical: Space.md },
});

export default Toasts;
