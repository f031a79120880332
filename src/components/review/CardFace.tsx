// What a review card shows: where and when the idea is from, and the idea as it is now.
import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gap, hue } from '../../constants/tokens';
import { useShownIdea } from '../../hooks/useShownIdea';
import { dateLabel } from '../../locales/dates';
import { Glyph } from '../common/Glyph';
import { GlyphTile } from '../common/GlyphTile';
import { Label } from '../common/Label';
import { RoundButton } from '../common/RoundButton';
import { CardPages } from './CardPages';

interface Props {
  id: string;
}

export const CardFace: React.FC<Props> = ({ id }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { idea, attachments, glyph, colour, name } = useShownIdea(id);
  if (!idea) return null;
  return (
    <>
      <View style={styles.header}>
        <GlyphTile glyph={glyph} colour={colour} size={36} />
        <View style={styles.origin}>
          <Label
            variant="control"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {dateLabel(idea.createdAt)}
          </Label>
          <Label
            variant="caption"
            colour={hue.softInk}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {name}
          </Label>
        </View>
        {idea.favourite && <Glyph name="star" size={18} colour={hue.star} />}
        <RoundButton
          glyph="create-outline"
          variant="bare"
          label={t('review.open')}
          onPress={() => navigation.navigate('Editor', { ideaId: id })}
        />
      </View>
      <CardPages idea={idea} attachments={attachments} />
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.s,
    paddingLeft: 20,
    paddingRight: gap.s,
    paddingVertical: 12,
  },
  origin: { flex: 1, marginLeft: gap.xs },
});
