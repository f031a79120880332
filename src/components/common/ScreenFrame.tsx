// A screen's frame: safe areas, a header, the "Not saved" note and, on the main four, the bottom bar.
import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gap, hue } from '../../constants/tokens';
import { useJournal } from '../../hooks/runtime';
import { BottomBar, type Tab } from './BottomBar';
import { Label } from './Label';
import { Notice } from './Notice';
import { RoundButton } from './RoundButton';

interface Props {
  /** Words, or a control that takes their place. */
  title: React.ReactNode;
  /** Makes it one of the main four, with the bottom bar and no Back. */
  tab?: Tab;
  /** Buttons at the end of the header. */
  actions?: React.ReactNode;
  variant?: 'page' | 'card';
  children: React.ReactNode;
}

export const ScreenFrame: React.FC<Props> = ({
  title,
  tab,
  actions,
  variant = 'page',
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const unsaved = useJournal(state => state.journal.unsaved);
  return (
    <View
      style={[
        styles.fill,
        {
          paddingBottom: insets.bottom,
          backgroundColor: tab ? hue.card : hue[variant],
        },
      ]}
    >
      <View
        style={[
          styles.header,
          !tab && styles.withBack,
          { paddingTop: insets.top + gap.s },
        ]}
      >
        {!tab && (
          <RoundButton
            testID="back"
            glyph="chevron-back"
            variant="bare"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <Label
              variant={tab ? 'title' : 'heading'}
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Label>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      <View style={[styles.fill, { backgroundColor: hue[variant] }]}>
        {unsaved && (
          <Notice
            variant="danger"
            title={t('common.notSaved')}
            text={t('common.notSavedHelp')}
            style={styles.unsaved}
          />
        )}
        {children}
      </View>
      {tab && <BottomBar current={tab} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    paddingHorizontal: gap.m,
    paddingBottom: gap.s,
    backgroundColor: hue.card,
  },
  withBack: { paddingLeft: gap.xs, paddingRight: gap.s },
  title: { flex: 1, minHeight: 44, justifyContent: 'center' },
  unsaved: { marginHorizontal: gap.m, marginVertical: gap.s },
});
