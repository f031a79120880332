// Above the Editor's bar: that something is being added, or why it was not.
import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  View,
} from 'react-native';
import { corner, gap, hue } from '../../constants/tokens';
import { useServices } from '../../hooks/runtime';
import { describeTrouble, type Attaching } from '../../hooks/useAttaching';
import { Label } from '../common/Label';
import { Notice } from '../common/Notice';

interface Props {
  attaching: Attaching;
}

export const AttachStatus: React.FC<Props> = ({
  attaching: { trouble, isBusy, dismiss },
}) => {
  const { t } = useTranslation();
  const { permissions } = useServices();
  useEffect(() => {
    if (trouble)
      AccessibilityInfo.announceForAccessibility(describeTrouble(trouble).text);
  }, [trouble]);

  if (trouble) {
    const { reason } = trouble;
    const settings = {
      label: t('common.openSettings'),
      onPress: permissions.openSettings,
    };
    return (
      <Notice
        testID="attach-trouble"
        {...describeTrouble(trouble)}
        variant={reason === 'interrupted' ? 'tinted' : 'warm'}
        action={
          reason === 'camera' || reason === 'microphone' ? settings : undefined
        }
        onDismiss={dismiss}
        style={styles.note}
      />
    );
  }
  if (!isBusy) return null;
  return (
    <View role="status" testID="attach-busy" style={[styles.note, styles.busy]}>
      <ActivityIndicator color={hue.accent} aria-hidden />
      <Label variant="detail" colour={hue.accentInk}>
        {t('media.adding')}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  note: { marginHorizontal: gap.m, marginVertical: gap.s },
  busy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.s,
    padding: 12,
    borderRadius: corner.m,
    backgroundColor: hue.accentWash,
  },
});
