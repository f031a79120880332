// The pages as they will be saved, scaled to fit. Only the one in view and its neighbours are mounted.
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { gap, hue, lift } from '../../constants/tokens';
import type { Keepsake } from '../../export/keepsake';
import { MOST_PAGES } from '../../export/refusals';
import { Label } from '../common/Label';
import { RoundButton } from '../common/RoundButton';
import { Waiting } from '../common/Waiting';
import { Pager } from './Pager';
import { KeepsakePage } from './pages/KeepsakePage';

const SHARE_OF_WINDOW = 0.38;
/** What a short window keeps for the header, a few rows of options and Save. */
const LEAST_BESIDES = 400;
const LEAST_HEIGHT = 120;

interface Props {
  /** Absent until the first layout is done. */
  keepsake?: Keepsake;
}

export const LivePreview: React.FC<Props> = ({ keepsake }) => {
  const { t } = useTranslation();
  const whole = useWindowDimensions().height;
  const height = Math.max(
    LEAST_HEIGHT,
    Math.round(Math.min(whole * SHARE_OF_WINDOW, whole - LEAST_BESIDES)),
  );
  const [width, setWidth] = useState(0);
  const [wanted, setWanted] = useState(0);
  const leaves = keepsake?.leaves.slice(0, MOST_PAGES) ?? [];
  const index = Math.max(0, Math.min(wanted, leaves.length - 1));
  const scale = Math.min(
    (width - gap.m * 2) / leaves[0]?.width,
    (height - gap.m) / Math.max(...leaves.map(leaf => leaf.height)),
  );
  return (
    <View
      style={styles.preview}
      onLayout={({ nativeEvent }) =>
        setWidth(old => nativeEvent.layout.width || old)
      }
    >
      <View style={[styles.centred, { height }]}>
        {keepsake && width > 0 ? (
          // pager-view loses its place when its pages change in number.
          <Pager
            key={leaves.length}
            index={index}
            onIndex={setWanted}
            width={width}
          >
            {leaves.map((_leaf, at) => (
              <View
                key={at}
                collapsable={false}
                aria-hidden={at !== index}
                style={[styles.centred, styles.slot, { width, height }]}
              >
                {Math.abs(at - index) <= 1 && (
                  <View style={[styles.page, { transform: [{ scale }] }]}>
                    <KeepsakePage keepsake={keepsake} index={at} />
                  </View>
                )}
              </View>
            ))}
          </Pager>
        ) : (
          <Waiting text={t('exporting.layingOut')} />
        )}
      </View>
      <View style={[styles.centred, styles.turner]}>
        <RoundButton
          glyph="chevron-back"
          variant="bare"
          label={t('exporting.previousPage')}
          disabled={index === 0}
          onPress={() => setWanted(index - 1)}
        />
        <Label testID="page-count" variant="control" colour={hue.softInk}>
          {keepsake ? `${index + 1} / ${keepsake.leaves.length}` : ''}
        </Label>
        <RoundButton
          glyph="chevron-forward"
          variant="bare"
          label={t('exporting.nextPage')}
          disabled={index >= leaves.length - 1}
          onPress={() => setWanted(index + 1)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { paddingTop: gap.xs, backgroundColor: hue.well },
  centred: { alignItems: 'center', justifyContent: 'center' },
  slot: { overflow: 'hidden' },
  page: lift.floating,
  turner: { flexDirection: 'row', gap: gap.s, marginTop: -gap.xs },
});
