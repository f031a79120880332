// "New idea", and beside it the mic that opens one already listening.
import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, gap, lift } from '../../constants/tokens';
import { useDictationLanguage } from '../../hooks/useDictationLanguage';
import { PushButton } from '../common/PushButton';
import { RoundButton } from '../common/RoundButton';

const SIZE = 56;
/** The height that a list leaves free for them. */
export const CAPTURE_CLEARANCE = SIZE + gap.m;

export const CaptureButtons: React.FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useDictationLanguage();
  return (
    <View style={styles.buttons}>
      <PushButton
        testID="new-idea"
        glyph="add"
        label={t('home.newIdea')}
        onPress={() => navigation.navigate('Editor')}
        style={styles.write}
      />
      {locale && (
        <RoundButton
          testID="speak-idea"
          glyph="mic"
          variant="filled"
          size={SIZE}
          label={t('home.speakIdea')}
          onPress={() => navigation.navigate('Editor', { listen: true })}
          style={lift.floating}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: gap.m,
    bottom: gap.m,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 12,
    pointerEvents: 'box-none',
  },
  write: {
    flexShrink: 1,
    minHeight: SIZE,
    paddingLeft: 20,
    paddingRight: gap.l,
    borderRadius: corner.full,
    ...lift.floating,
  },
});
