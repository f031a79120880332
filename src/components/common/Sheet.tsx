// A bottom sheet with a handle, a title and a round close button.
import React, { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { gap, hue } from '../../constants/tokens';
import type { SheetControl } from '../../hooks/useSheet';
import { Label } from './Label';
import { RoundButton } from './RoundButton';

interface Props {
  control: SheetControl;
  title: string;
  children: React.ReactNode;
}

const OpenSheet: React.FC<Props> = ({ control, title, children }) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const still = useReducedMotion();
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(
    () =>
      control.phase === 'open' ? sheet.current?.show() : sheet.current?.hide(),
    [control.phase],
  );

  // The library's drag would take the touches of content that has to scroll, so it stays off.
  return (
    <ActionSheet
      ref={sheet}
      animated={!still}
      headerAlwaysVisible
      onClose={control.onGone}
      overlayColor={hue.scrim}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      backdropProps={{ 'aria-label': t('common.close') }}
    >
      <View style={styles.header}>
        <Label variant="heading" role="heading" style={styles.title}>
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

export const Sheet: React.FC<Props> = props =>
  props.control.phase === 'closed' ? null : <OpenSheet {...props} />;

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
  title: { flex: 1 },
  content: { padding: gap.m, gap: gap.xs },
});
