// The four main screens, as a bar over the one stack.
import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { gap, hue } from '../../constants/tokens';
import { Glyph } from './Glyph';
import { Label } from './Label';
import { Tappable } from './Tappable';

const TABS = {
  Home: 'home',
  Cabinets: 'file-tray-stacked',
  Review: 'albums',
  Settings: 'settings',
} as const;

// On iOS `tab` gives no trait: VoiceOver knows a tab as a button in a tab bar.
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', item: 'button' } as const)
    : ({ bar: 'tablist', item: 'tab' } as const);

export type Tab = keyof typeof TABS;

interface Props {
  current: Tab;
}

export const BottomBar: React.FC<Props> = ({ current }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Home stays at the bottom of the stack, and so keeps its place in the list.
  const open = (name: Tab): void => {
    if (name === current) return;
    const home = navigation.getState()?.routes[0];
    navigation.reset({
      routes: [
        { key: home?.key, name: 'Home' },
        ...(name === 'Home' ? [] : [{ name }]),
      ],
    });
  };
  return (
    <View accessibilityRole={ROLES.bar} style={styles.bar}>
      {(Object.keys(TABS) as Tab[]).map(name => {
        const on = name === current;
        const colour = on ? hue.accentInk : hue.softInk;
        return (
          <Tappable
            key={name}
            role={ROLES.item}
            aria-selected={on}
            onPress={() => open(name)}
            style={styles.tab}
          >
            <Glyph
              name={on ? TABS[name] : `${TABS[name]}-outline`}
              size={24}
              colour={colour}
            />
            <Label
              variant="caption"
              colour={colour}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(`common.tabs.${name}`)}
            </Label>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: hue.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: hue.line,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: gap.s,
    paddingBottom: 6,
  },
});
