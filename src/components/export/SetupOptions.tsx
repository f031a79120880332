// The chosen style's palette, layout, material, font size and interleave.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gap } from '../../constants/tokens';
import { FONT_SIZES, STYLES, type Setup } from '../../export/styles';
import { Label } from '../common/Label';
import { RoundButton } from '../common/RoundButton';
import { Toggle } from '../common/Toggle';
import { ChoiceRow, OptionRow } from './OptionRow';

interface Props {
  setup: Setup;
  onChange: (changes: Partial<Setup>) => void;
}

export const SetupOptions: React.FC<Props> = ({ setup, onChange }) => {
  const { t } = useTranslation();
  const { palettes, layouts, materials } = STYLES[setup.style];
  const { fontSize } = setup;
  return (
    <>
      <ChoiceRow
        label={t('exporting.palette')}
        names={palettes}
        chosen={setup.palette}
        labelOf={name => t(`exporting.palettes.${name}`)}
        onChoose={palette => onChange({ palette })}
      />
      <ChoiceRow
        label={t('exporting.layout')}
        names={layouts}
        chosen={setup.layout}
        labelOf={name => t(`exporting.layouts.${name}`)}
        onChoose={layout => onChange({ layout })}
      />
      <ChoiceRow
        label={t('exporting.material')}
        names={materials}
        chosen={setup.material}
        labelOf={name => t(`exporting.materials.${name}`)}
        onChoose={material => onChange({ material })}
      />
      <OptionRow label={t('exporting.fontSize')}>
        <View style={styles.stepper}>
          <RoundButton
            glyph="remove"
            label={t('exporting.smaller')}
            disabled={fontSize <= FONT_SIZES.least}
            onPress={() => onChange({ fontSize: fontSize - 1 })}
          />
          <Label testID="font-size" variant="strong" style={styles.size}>
            {fontSize}
          </Label>
          <RoundButton
            glyph="add"
            label={t('exporting.larger')}
            disabled={fontSize >= FONT_SIZES.most}
            onPress={() => onChange({ fontSize: fontSize + 1 })}
          />
        </View>
      </OptionRow>
      <OptionRow label={t('exporting.interleave')}>
        <Toggle
          aria-label={t('exporting.interleave')}
          value={setup.interleaveImages}
          onValueChange={interleaveImages => onChange({ interleaveImages })}
        />
      </OptionRow>
    </>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: gap.xs,
  },
  size: { minWidth: 44, textAlign: 'center' },
});
