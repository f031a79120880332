// A bottom sheet with a handle, a title and a round close button.
import { useIsFocused } from '@react-navigation/native';
import React, { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { gap, hue } from '../../constants/tokens';
import type { SheetControl } from '../../hooks/useSheet';
import { Label } from './Label';
import { RoundButton } from './RoundButton';

const BACKDROP = { accessible: false, tabIndex: -1 } as const;

interface Props {
  control: SheetControl;
  title: string;
  children: React.ReactNode;
}

const SlidingPanel: React.FC<Props> = ({ control, title, children }) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const still = useReducedMotion();
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(() => {
    if (control.phase === 'open') sheet.current?.show();
    if (control.phase === 'closing') sheet.current?.hide();
  }, [control.phase]);
  // A link can put another screen in front, and this sheet's actions are not for it.
  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront) control.onSlidAway();
  }, [inFront, control]);

  // The library's drag would take the touches of content that has to scroll, so it stays off.
  return (
    <ActionSheet
      ref={sheet}
      isModal={false}
      animated={!still}
      headerAlwaysVisible
      onClose={control.onSlidAway}
      overlayColor={hue.scrim}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      backdropProps={BACKDROP}
    >
      <View style={styles.header}>
        <Label variant="heading" role="heading" style={styles.fill}>
          {title}
        </Label>
        <RoundButton
          glyph="close"
          label={t('common.close')}
          onPress={control.hide}
        />
      </View>
      <ScrollView
        style={{ maxHeight: height * 0.68 }}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        {children}
      </ScrollView>
    </ActionSheet>
  );
};

// The modal is ours and not the library's, for its word that iOS has dismissed it.
export const Sheet: React.FC<Props> = props => {
  const { control, title } = props;
  if (control.phase === 'closed') return null;
  return (
    <Modal
      transparent
      aria-label={title}
      visible={control.phase !== 'dismissing'}
      onRequestClose={control.hide}
      onDismiss={control.onDismissed}
    >
      <GestureHandlerRootView
        onAccessibilityEscape={control.hide}
        style={styles.fill}
      >
        <SlidingPanel {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  sheet: {
    maxWidth: 480,
    backgroundColor: hue.card,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  handle: { width: 40, height: 4, marginTop: gap.s, backgroundColor: hue.line },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gap.l,
    paddingRight: gap.m,
    paddingBottom: gap.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: hue.line,
  },
  fill: { flex: 1 },
  content: { padding: gap.m, gap: gap.xs },
});
