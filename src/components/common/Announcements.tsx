// Draws the short messages that `announce` raises.
import React, { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { corner, gap, hue, lift } from '../../constants/tokens';
import type { Announcement } from '../../utils/announce';
import { Label } from './Label';
import { Tappable } from './Tappable';

/** Clear of the bottom bar and of Home's capture buttons. */
const ABOVE_THE_BARS = 140;

const Message: React.FC<Announcement> = ({ text, action }) => {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  const act = (): void => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <View role="status" style={styles.message}>
      <Label variant="detail" colour={hue.onFill} style={styles.text}>
        {text}
      </Label>
      {action && (
        <Tappable onPress={act} style={styles.action}>
          <Label variant="strong" colour={hue.onFill}>
            {action.label}
          </Label>
        </Tappable>
      )}
    </View>
  );
};

const config: ToastConfig = {
  announcement: ({ props, isVisible }) =>
    isVisible ? <Message {...props} /> : null,
};

export const Announcements: React.FC = () => {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="announcement"
      position="bottom"
      bottomOffset={bottom + ABOVE_THE_BARS}
      keyboardOffset={0}
    />
  );
};

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    minHeight: 56,
    borderRadius: corner.m,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: hue.softInk,
    backgroundColor: hue.night,
    ...lift.floating,
  },
  text: { flex: 1, paddingHorizontal: gap.m, paddingVertical: 12 },
  action: { justifyContent: 'center', paddingHorizontal: gap.m },
});
