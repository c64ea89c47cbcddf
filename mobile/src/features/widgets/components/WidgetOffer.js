import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { usePane } from '../../../components/layout/Pane';
import { useLayout } from '../../../components/layout/useLayout';
import Wrap from '../../../components/layout/Wrap';
import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/ServicesContext';
import { Colors, Radius, Space } from '../../../theme/theme';
import WidgetLayout, { WIDGET_SIZES } from '../layouts/WidgetLayout';
import { createScreenKit } from './screenKit';

const ADD = 'Add to home screen';
const CANNOT_PIN = "This home screen doesn't let apps add widgets. Follow the steps below.";

/** One widget as it looks right now, and a way to add it. `entry` is absent while it is read. */
const WidgetOffer = ({ widgetName, title, description, entry }) => {
  const { requestPin } = useServices().widgetStore;
  const showToast = useToast();
  const { fontScale } = useLayout();
  const { usual } = WIDGET_SIZES[widgetName];
  const size = { ...usual, width: Math.min(usual.width, usePane().contentWidth - 2 * Space.md) };

  const pin = async () => {
    const isTaken = await requestPin(widgetName).catch(() => false);
    if (!isTaken) showToast({ message: CANNOT_PIN });
  };

  return (
    <Card style={styles.card}>
      <View style={styles.wallpaper}>
        <View style={[styles.widget, size]}>
          {entry && (
            <WidgetLayout
              {...size}
              createKit={createScreenKit}
              widgetName={widgetName}
              entry={entry}
              fontScale={fontScale}
            />
          )}
        </View>
      </View>
      <Wrap style={styles.footer}>
        <View style={styles.words}>
          <AppText role="heading" aria-level={2} variant="subheading">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        </View>
        {requestPin && <Button title={ADD} label={`${ADD}: ${title}`} icon="plus" onPress={pin} />}
      </Wrap>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  wallpaper: { alignItems: 'center', paddingVertical: Space.lg, backgroundColor: Colors.floating },
  widget: { borderRadius: Radius.ticket, backgroundColor: Colors.card },
  footer: { gap: Space.md, padding: Space.lg },
  words: { flexGrow: 1, flexBasis: 220 },
});

export default WidgetOffer;
