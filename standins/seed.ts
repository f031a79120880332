// Fills the journal through the app's own save path.
import { blankIdea } from '../src/journal/records';
import { commit, stampNow } from '../src/store/commit';
import { whenWhole } from '../src/store/load';
import type { Thunk } from '../src/store/state';
import type { Idea } from '../src/types/model';
import { inChunks } from '../src/utils/chunks';
import { newId } from '../src/utils/ids';

export type Seed = Partial<Idea> & Pick<Idea, 'body'>;

/** Later seeds are newer. Resolves with their ids once they are stored. */
export const seedIdeas =
  (seeds: Seed[]): Thunk<Promise<string[]>> =>
  async dispatch => {
    await dispatch(whenWhole());
    const stamp = dispatch(stampNow());
    const ideas = seeds.map((seed, index) => ({
      ...blankIdea(newId(), {
        ...stamp,
        now: stamp.now - seeds.length + index,
      }),
      ...seed,
    }));
    for (const chunk of inChunks(ideas, 1000))
      await dispatch(commit({ ideas: chunk }));
    return ideas.map(({ id }) => id);
  };
