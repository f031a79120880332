// The Export screen's choices, and the idea laid out by them.
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { layOut, type Keepsake } from '../export/keepsake';
import {
  manuscriptOf,
  measuresOf,
  type Measure,
  type Measures,
} from '../export/manuscript';
import { videoBar, type Problem } from '../export/refusals';
import {
  setupOf,
  type Output,
  type Setup,
  type StyleName,
} from '../export/styles';
import { selectAttachments } from '../store/selectors';
import type { Idea } from '../types/model';
import { useJournal } from './runtime';

export interface KeepsakeChoices {
  setup: Setup;
  load(setup: Setup): void;
  /** Each style keeps its own choices for as long as the screen is open. */
  chooseStyle(style: StyleName): void;
  output: Output;
  chooseOutput(output: Output): void;
  noVideo?: Problem;
  /** To be measured, and answered through `takeLines`. */
  measures: Measures;
  takeLines(measure: Measure, lines: string[][]): void;
  /** Absent while the latest choices are being measured. */
  keepsake?: Keepsake;
  /** The last one that was laid out, so that the preview does not blink. */
  shown?: Keepsake;
}

export function useKeepsake(idea: Idea): KeepsakeChoices {
  const attachments = useJournal(
    state => selectAttachments(state, idea.id),
    shallowEqual,
  );
  const [setups, setSetups] = useState([setupOf({ style: 'letter' })]);
  const [wanted, chooseOutput] = useState<Output>('images');
  const [setup] = setups;
  const { style, layout, fontSize, interleaveImages } = setup;
  const noVideo = videoBar(style, attachments);
  const output = wanted === 'video' && noVideo ? 'images' : wanted;

  const manuscript = useMemo(
    () => manuscriptOf(idea, attachments, interleaveImages),
    [idea, attachments, interleaveImages],
  );
  const measures = useMemo(
    () => measuresOf(manuscript, { style, layout, fontSize }),
    [manuscript, style, layout, fontSize],
  );
  const [answers, setAnswers] = useState<[Measure, string[][]][]>([]);
  const keepsake = useMemo(() => {
    const found = new Map(answers);
    const body = found.get(measures.body);
    const title = found.get(measures.title);
    const headline = found.get(measures.headline);
    return (
      body &&
      title &&
      headline &&
      layOut(manuscript, setup, output, measures, { body, title, headline })
    );
  }, [answers, manuscript, measures, output, setup]);
  const [shown, setShown] = useState(keepsake);
  if (keepsake && keepsake !== shown) setShown(keepsake);

  const load = (next: Setup): void =>
    setSetups(old => [next, ...old.filter(one => one.style !== next.style)]);
  return {
    setup,
    load,
    chooseStyle: name =>
      load(
        setups.find(one => one.style === name) ??
          setupOf({ style: name, interleaveImages }),
      ),
    output,
    chooseOutput,
    noVideo,
    measures,
    takeLines: (measure, lines) =>
      setAnswers(old => [
        ...old.filter(([one]) => Object.values(measures).includes(one)),
        [measure, lines],
      ]),
    keepsake,
    shown,
  };
}
