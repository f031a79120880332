// The cabinet form's twelve swatches and its icons.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CABINET_ICONS } from '../../constants/cabinetIcons';
import {
  CABINET_SWATCHES,
  corner,
  gap,
  hue,
  washOf,
} from '../../constants/tokens';
import type { CabinetLook } from '../../store/cabinets';
import { Glyph } from '../common/Glyph';
import { Grid } from '../common/Grid';
import { Label } from '../common/Label';
import { Tappable } from '../common/Tappable';

const SWATCH_NAMES = Object.keys(
  CABINET_SWATCHES,
) as (keyof typeof CABINET_SWATCHES)[];

interface Props {
  look: CabinetLook;
  onChange: (changes: Partial<CabinetLook>) => void;
}

export const LookChoices: React.FC<Props> = ({ look, onChange }) => {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.section}>
        <Label variant="control" colour={hue.softInk}>
          {t('cabinets.colour')}
        </Label>
        <Grid
          role="radiogroup"
          aria-label={t('cabinets.colour')}
          columns={6}
          spacing={gap.xs}
        >
          {SWATCH_NAMES.map(name => {
            const colour = CABINET_SWATCHES[name];
            return (
              <Tappable
                key={name}
                role="radio"
                aria-checked={colour === look.colour}
                aria-label={t(`cabinets.colours.${name}`)}
                onPress={() => onChange({ colour })}
                style={styles.choice}
              >
                <View style={[styles.swatch, { backgroundColor: colour }]}>
                  {colour === look.colour && (
                    <Glyph name="checkmark" colour={hue.onFill} />
                  )}
                </View>
              </Tappable>
            );
          })}
        </Grid>
      </View>
      <View style={styles.section}>
        <Label variant="control" colour={hue.softInk}>
          {t('cabinets.icon')}
        </Label>
        <Grid
          role="radiogroup"
          aria-label={t('cabinets.icon')}
          columns={6}
          spacing={gap.xs}
        >
          {CABINET_ICONS.map(icon => {
            const on = icon === look.icon;
            return (
              <Tappable
                key={icon}
                role="radio"
                aria-checked={on}
                aria-label={t(`cabinets.icons.${icon}`)}
                onPress={() => onChange({ icon })}
                style={[
                  styles.choice,
                  on && { backgroundColor: washOf(look.colour) },
                ]}
              >
                <Glyph
                  name={on ? icon : `${icon}-outline`}
                  size={24}
                  colour={on ? look.colour : hue.softInk}
                />
              </Tappable>
            );
          })}
        </Grid>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  section: { gap: gap.s },
  choice: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.m,
  },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.full,
  },
});
