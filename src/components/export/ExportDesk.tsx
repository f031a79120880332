// The Export screen's body for one idea: the preview, the options under it, and the Save bar.
import React, { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { gap, hue } from '../../constants/tokens';
import type { Output } from '../../export/styles';
import { useExportRun } from '../../hooks/useExportRun';
import { useKeepsake } from '../../hooks/useKeepsake';
import type { Idea } from '../../types/model';
import { Label } from '../common/Label';
import { Panel } from '../common/Panel';
import { CaptureStage } from './CaptureStage';
import { LivePreview } from './LivePreview';
import { ChoiceRow } from './OptionRow';
import { Presets } from './Presets';
import { SaveBar } from './SaveBar';
import { SetupOptions } from './SetupOptions';
import { StyleCards } from './StyleCards';
import { Typesetter } from './Typesetter';

const OUTPUTS: Output[] = ['images', 'pdf', 'video'];

interface Props {
  idea: Idea;
}

export const ExportDesk: React.FC<Props> = ({ idea }) => {
  const { t } = useTranslation();
  const desk = useKeepsake(idea);
  const run = useExportRun();
  const { setup, output, keepsake, noVideo } = desk;
  // A message about one choice of style and output says nothing about the next.
  const dismiss = useEffectEvent(run.dismiss);
  useEffect(() => dismiss(), [setup, output]);
  const running = run.progress !== undefined;
  return (
    <View style={styles.desk}>
      {run.pose && <CaptureStage key={run.pose.key} pose={run.pose} />}
      <Typesetter measures={desk.measures} onLines={desk.takeLines} />
      <View style={[styles.desk, styles.cover]}>
        <LivePreview keepsake={desk.shown} />
        <ScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.options, running && styles.resting]}>
            <StyleCards chosen={setup.style} onChoose={desk.chooseStyle} />
            <Panel style={styles.panel}>
              <ChoiceRow
                label={t('exporting.output')}
                names={OUTPUTS}
                chosen={output}
                unavailable={noVideo && 'video'}
                labelOf={name => t(`exporting.outputs.${name}`)}
                onChoose={desk.chooseOutput}
              />
              {noVideo && (
                <Label
                  variant="caption"
                  colour={hue.softInk}
                  style={styles.reason}
                >
                  {t(`exporting.problems.${noVideo}`)}
                </Label>
              )}
              <SetupOptions
                setup={setup}
                onChange={changes => desk.load({ ...setup, ...changes })}
              />
            </Panel>
            <Presets setup={setup} onLoad={desk.load} />
          </View>
        </ScrollView>
        <SaveBar
          run={run}
          output={output}
          onSave={keepsake && (() => run.start(keepsake, output))}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  desk: { flex: 1, overflow: 'hidden' },
  cover: { backgroundColor: hue.page },
  options: { gap: 12, paddingVertical: 12 },
  resting: { pointerEvents: 'none' },
  panel: {
    marginHorizontal: gap.m,
    paddingHorizontal: 12,
    paddingVertical: gap.xs,
  },
  reason: { textAlign: 'right', marginBottom: gap.xs },
});
