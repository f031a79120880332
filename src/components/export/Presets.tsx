// The saved setups, to load or delete, and the sheet that saves the current one under a name.
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { gap } from '../../constants/tokens';
import { setupOf, type Setup } from '../../export/styles';
import { usePresets } from '../../hooks/usePresets';
import { useSheet } from '../../hooks/useSheet';
import { announce } from '../../utils/announce';
import { countCharacters } from '../../utils/characters';
import { LineField } from '../common/LineField';
import { Panel } from '../common/Panel';
import { PushButton } from '../common/PushButton';
import { RoundButton } from '../common/RoundButton';
import { Sheet } from '../common/Sheet';
import { TileRow } from '../common/TileRow';
import { STYLE_GLYPHS } from './StyleCards';

const MOST_NAME = 20;

interface Props {
  setup: Setup;
  onLoad: (setup: Setup) => void;
}

export const Presets: React.FC<Props> = ({ setup, onLoad }) => {
  const { t } = useTranslation();
  const { presets, loaded, save, remove } = usePresets();
  const sheet = useSheet();
  const [name, setName] = useState('');
  const [tried, setTried] = useState(false);
  const length = countCharacters(name.trim());

  const submit = async (): Promise<void> => {
    setTried(true);
    if (length === 0 || length > MOST_NAME || !(await save(name, setup)))
      return;
    await sheet.hide();
    setName('');
    announce(t('exporting.setupSaved', { name: name.trim() }));
  };
  return (
    <Panel style={styles.panel}>
      {presets.map(preset => (
        <View key={preset.id} style={styles.row}>
          <TileRow
            label={preset.name}
            detail={t(`exporting.styles.${preset.style}`)}
            glyph={STYLE_GLYPHS[preset.style]}
            chosen={shallowEqual(setupOf(preset), setup)}
            onPress={() => onLoad(setupOf(preset))}
            style={styles.preset}
          />
          <RoundButton
            glyph="trash-outline"
            variant="bare"
            label={t('exporting.deleteSetup', { name: preset.name })}
            onPress={() => remove(preset)}
          />
        </View>
      ))}
      <PushButton
        variant="plain"
        glyph="bookmark-outline"
        label={t('exporting.saveSetup')}
        disabled={!loaded}
        onPress={() => {
          setTried(false);
          sheet.show();
        }}
      />
      <Sheet control={sheet} title={t('exporting.saveSetup')}>
        <LineField
          autoFocus
          label={t('exporting.setupName')}
          value={name}
          most={MOST_NAME}
          error={tried && length === 0 ? t('exporting.nameNeeded') : undefined}
          onChangeText={setName}
          onSubmitEditing={submit}
        />
        <PushButton
          label={t('common.save')}
          onPress={submit}
          style={styles.submit}
        />
      </Sheet>
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { marginHorizontal: gap.m, padding: gap.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  preset: { flex: 1 },
  submit: { marginTop: gap.s },
});
