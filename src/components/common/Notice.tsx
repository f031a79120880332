// An inline note that says what happened and what to do about it.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, gap, hue } from '../../constants/tokens';
import { Glyph } from './Glyph';
import { Label } from './Label';
import { RoundButton } from './RoundButton';
import { Tappable } from './Tappable';
import { TONES } from './tones';

interface Props extends ViewProps {
  title?: string;
  text: string;
  variant?: 'warm' | 'danger' | 'tinted';
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export const Notice: React.FC<Props> = ({
  title,
  text,
  variant = 'warm',
  action,
  onDismiss,
  style,
  ...rest
}) => {
  const { t } = useTranslation();
  const { ground, ink } = TONES[variant];
  return (
    <View
      role="alert"
      {...rest}
      style={[styles.notice, { backgroundColor: ground }, style]}
    >
      <View style={styles.glyph}>
        <Glyph
          name={variant === 'tinted' ? 'information-circle' : 'alert-circle'}
          size={20}
          colour={ink}
        />
      </View>
      <View style={[styles.lines, !action && styles.closed]}>
        {title ? (
          <Label variant="control" colour={ink}>
            {title}
          </Label>
        ) : null}
        <Label variant="detail">{text}</Label>
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <Label variant="control" colour={hue.accentInk}>
              {action.label}
            </Label>
          </Tappable>
        )}
      </View>
      {onDismiss && (
        <RoundButton
          glyph="close"
          variant="bare"
          label={t('common.close')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: 12,
    borderRadius: corner.m,
  },
  glyph: { paddingTop: 12 },
  lines: { flex: 1, paddingTop: 12, paddingHorizontal: gap.s },
  closed: { paddingBottom: 12 },
  action: { alignSelf: 'flex-start', justifyContent: 'center' },
});
