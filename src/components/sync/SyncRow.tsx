// Settings' row for sync: the switch, how sync stands, and where synced ideas are kept.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CABINET_SWATCHES, gap, hue } from '../../constants/tokens';
import { useSyncSwitch } from '../../hooks/useSyncSwitch';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { Notice } from '../common/Notice';
import { TileRow } from '../common/TileRow';
import { Toggle } from '../common/Toggle';

/** The whole row is the control, so in a browser the switch is kept from the keyboard too. */
const UNFOCUSABLE = { inert: true };

export const SyncRow: React.FC = () => {
  const { t } = useTranslation();
  const { available, on, locked, detail, trouble, remedy, turn } =
    useSyncSwitch();
  const label = t('sync.title');
  return (
    <View>
      <TileRow
        testID="sync-switch"
        role="switch"
        aria-checked={on}
        aria-label={
          locked ? t('common.needsPro', { label }) : `${label}, ${detail}`
        }
        label={label}
        detail={detail}
        glyph="cloud-outline"
        colour={CABINET_SWATCHES.sky}
        disabled={!available}
        onPress={() => turn(!on)}
        trailing={
          locked ? (
            <Glyph name="lock-closed" size={18} />
          ) : (
            <View aria-hidden style={styles.shownOnly} {...UNFOCUSABLE}>
              <Toggle value={on} />
            </View>
          )
        }
      />
      {trouble && (
        <Notice
          testID="sync-note"
          variant={trouble === 'paused' ? 'tinted' : 'warm'}
          text={t(`sync.troubles.${trouble}`)}
          action={remedy}
          style={styles.note}
        />
      )}
      <Label variant="caption" colour={hue.softInk} style={styles.where}>
        {t(available ? 'sync.where' : 'sync.noServer')}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  shownOnly: { pointerEvents: 'none' },
  note: { marginHorizontal: gap.s, marginBottom: gap.s },
  where: { paddingHorizontal: 12, paddingBottom: gap.s },
});
