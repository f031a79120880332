// The foot of the Export screen: Save, or the progress with Cancel, under what went wrong.
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gap, hue } from '../../constants/tokens';
import { MOST_PAGES } from '../../export/refusals';
import type { Output } from '../../export/styles';
import type { ExportRun } from '../../hooks/useExportRun';
import { Label } from '../common/Label';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { PushButton } from '../common/PushButton';

interface Props {
  run: ExportRun;
  output: Output;
  /** Absent while the pages are being laid out. */
  onSave?: () => void;
}

export const SaveBar: React.FC<Props> = ({ run, output, onSave }) => {
  const { t } = useTranslation();
  const { progress, failure } = run;
  const culprit = failure?.attachment;
  const working = t(`exporting.making.${output}`);
  return (
    <View style={styles.bar}>
      {failure && (
        <Notice
          variant={
            failure.problem === 'cancelled' || failure.problem === 'needsPhone'
              ? 'tinted'
              : 'danger'
          }
          text={t(`exporting.problems.${failure.problem}`, {
            most: MOST_PAGES,
            name:
              culprit && (culprit.name || t(`common.kinds.${culprit.kind}`)),
          })}
          onDismiss={run.dismiss}
        />
      )}
      {progress === undefined ? (
        <PushButton
          testID="save-export"
          glyph="share-outline"
          label={t(`exporting.save.${output}`)}
          busy={!onSave}
          onPress={() => onSave?.()}
        />
      ) : (
        <View style={styles.running}>
          <View style={styles.progress}>
            <Label variant="detail" colour={hue.softInk}>
              {`${working} ${Math.round(progress * 100)}%`}
            </Label>
            <ProgressBar fraction={progress} label={working} />
          </View>
          <PushButton
            variant="neutral"
            label={t('common.cancel')}
            onPress={run.cancel}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: gap.s,
    paddingHorizontal: gap.m,
    paddingVertical: gap.s,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: hue.line,
    backgroundColor: hue.card,
  },
  running: { flexDirection: 'row', alignItems: 'center', gap: gap.m },
  progress: { flex: 1, gap: 6 },
});
