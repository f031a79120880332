// The dictation language: a tap swaps between two, and opens a list where there are more.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { corner, gap, hue } from '../../constants/tokens';
import { localeBadge, localeName } from '../../dictation/languages';
import type { DictationLanguage } from '../../hooks/useDictationLanguage';
import { useSheet } from '../../hooks/useSheet';
import { Label } from '../common/Label';
import { Sheet } from '../common/Sheet';
import { Tappable } from '../common/Tappable';
import { TileRow } from '../common/TileRow';

interface Props {
  language: DictationLanguage;
}

export const LanguageSwitch: React.FC<Props> = ({
  language: { offered, locale, choose },
}) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const others = offered.filter(one => one !== locale);
  if (!locale || others.length === 0) return null;
  const pick = (one: string): void => {
    choose(one);
    void sheet.hide();
  };
  return (
    <>
      <Tappable
        testID="dictation-language"
        aria-label={t('dictation.languageIs', {
          name: localeName(locale, offered),
        })}
        onPress={others.length === 1 ? () => choose(others[0]) : sheet.show}
        style={styles.badge}
      >
        <Label variant="control" maxFontSizeMultiplier={1.3}>
          {localeBadge(locale)}
        </Label>
      </Tappable>
      <Sheet control={sheet} title={t('dictation.language')}>
        <Label variant="detail" colour={hue.softInk} style={styles.note}>
          {t('dictation.onDevice')}
        </Label>
        {offered.map(one => (
          <TileRow
            key={one}
            label={localeName(one, offered)}
            chosen={one === locale}
            onPress={() => pick(one)}
          />
        ))}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.full,
    backgroundColor: hue.well,
  },
  note: { paddingHorizontal: 12, paddingBottom: gap.s },
});
