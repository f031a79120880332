// Makes a cabinet, or edits or deletes one.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { LookChoices } from '../components/cabinet/LookChoices';
import { GlyphTile } from '../components/common/GlyphTile';
import { LineField } from '../components/common/LineField';
import { PushButton } from '../components/common/PushButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { knownIcon } from '../constants/cabinetIcons';
import { MAX_CABINET_NAME } from '../constants/limits';
import { gap } from '../constants/tokens';
import { useCabinetForm } from '../hooks/useCabinetForm';
import type { ScreenProps } from '../types/routes';

export const CabinetFormScreen: React.FC<ScreenProps<'CabinetForm'>> = ({
  route,
}) => {
  const { t } = useTranslation();
  const { cabinetId, forIdeaId } = route.params ?? {};
  const { look, change, nameMissing, save, remove } = useCabinetForm(
    cabinetId,
    forIdeaId,
  );
  return (
    <ScreenFrame
      variant="card"
      title={t(cabinetId ? 'cabinets.edit' : 'cabinets.new')}
      actions={
        <PushButton variant="plain" label={t('common.save')} onPress={save} />
      }
    >
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.preview}>
          <GlyphTile
            glyph={knownIcon(look.icon)}
            colour={look.colour}
            size={72}
          />
        </View>
        <LineField
          autoFocus={!cabinetId}
          label={t('cabinets.name')}
          most={MAX_CABINET_NAME}
          value={look.name}
          error={nameMissing ? t('cabinets.nameNeeded') : undefined}
          onChangeText={name => change({ name })}
        />
        <LookChoices look={look} onChange={change} />
        {cabinetId && (
          <PushButton
            variant="danger"
            label={t('cabinets.delete')}
            onPress={remove}
          />
        )}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { padding: gap.m, gap: gap.l },
  preview: { alignItems: 'center' },
});
