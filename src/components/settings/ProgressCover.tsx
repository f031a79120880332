// Covers the screen during a backup or a restore. Not a Modal: iOS would not present the share sheet as it closed.
import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  View,
} from 'react-native';
import { gap, hue, lift } from '../../constants/tokens';
import type { Step } from '../../store/backup';
import { Label } from '../common/Label';
import { Panel } from '../common/Panel';
import { ProgressBar } from '../common/ProgressBar';

interface Props {
  step: Step;
}

export const ProgressCover: React.FC<Props> = ({ step }) => {
  const { t } = useTranslation();
  const label = t(`settings.stages.${step.stage}`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Panel style={styles.card}>
        <View style={styles.heading}>
          <Label variant="heading" style={styles.title}>
            {label}
          </Label>
          <ActivityIndicator color={hue.accent} aria-hidden />
        </View>
        {step.stage !== 'checking' && (
          <ProgressBar fraction={step.fraction} label={label} />
        )}
        <Label variant="detail" colour={hue.softInk}>
          {t('settings.keepOpen')}
        </Label>
      </Panel>
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { justifyContent: 'center', padding: gap.l },
  scrim: { backgroundColor: hue.scrim, opacity: 0.4 },
  card: { gap: gap.m, padding: gap.l, ...lift.floating },
  heading: { flexDirection: 'row', alignItems: 'center', gap: gap.s },
  title: { flex: 1 },
});
