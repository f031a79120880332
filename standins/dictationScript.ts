// Plays a dictation through the scripted recogniser, a word at a time, with pauses to think.
import type { ScriptedSpeech } from './speech';

const ENGLISH = [
  'Plant a fig tree by the south wall.',
  'The bricks hold the heat until evening.',
  'Ask next door for a cutting in March.',
];
const CHINESE = [
  '在南墙边种一棵无花果。',
  '砖墙到傍晚还是暖的。',
  '三月向邻居要一根枝条。',
];
const TICK_MS = 110;
const TICKS_A_WORD = 2;
const TICKS_A_PAUSE = 14;

export async function playScript(speech: ScriptedSpeech): Promise<void> {
  const run = speech.runs;
  const tick = async (count: number, loudest: number): Promise<void> => {
    for (let left = count; left > 0; left--) {
      speech.emit(
        { type: 'level', value: loudest * (0.4 + Math.random() * 0.6) },
        run,
      );
      await new Promise(done => setTimeout(done, TICK_MS));
    }
  };
  const listening = (): boolean => speech.open && speech.runs === run;
  const chinese = speech.locale?.startsWith('zh');

  for (const phrase of chinese ? CHINESE : ENGLISH) {
    let text = '';
    for (const word of phrase.split(chinese ? '' : /(?= )/)) {
      if (!listening()) break;
      text += word;
      speech.emit({ type: 'result', kind: 'partial', text }, run);
      await tick(TICKS_A_WORD, 1);
    }
    speech.emit({ type: 'result', kind: 'settled', text }, run);
    if (!listening()) break;
    await tick(TICKS_A_PAUSE, 0.05);
  }
  speech.emit({ type: 'end' }, run);
}
