// Keeps the recall widget's feed true. The widget is seen only once the app is left, so edits wait for that.
import { chooseSnippets } from '../journal/recall';
import type { RecallFeed, Snippet } from '../types/widgets';
import { selectIsFree, selectIsPro } from './entitlement';
import { selectFiling, selectIdea } from './selectors';
import type { Watcher } from './state';

const CHOOSE_AGAIN_MS = 86_400_000;

export const watchWidgets: Watcher = (_dispatch, getState, runtime) => {
  const { clock, lifecycle, widgets } = runtime.services;
  let snippets: Snippet[] = [];
  let chosenAt = -Infinity;
  /** Undefined while the widget has a feed from an earlier launch, or none. */
  let published: string | undefined;
  let away = false;

  const publish = (): void => {
    const state = getState();
    if (clock.now() - chosenAt >= CHOOSE_AGAIN_MS) {
      snippets = [];
      chosenAt = clock.now();
    }
    snippets = selectIsPro(state)
      ? chooseSnippets(snippets, selectFiling(state), id =>
          selectIdea(state, id),
        )
      : [];
    const feed: RecallFeed = { pro: !selectIsFree(state), snippets };
    const text = JSON.stringify(feed);
    if (text === published) return;
    published = text;
    widgets.publish(feed).catch(() => (published = undefined));
  };

  /** While launch is still reading, the last launch's feed is better than a partial one. */
  const publishOnceLoaded = (): void => {
    const { journal, entitlement } = getState();
    const loading = journal.phase === 'opening' || journal.phase === 'recent';
    if (!loading && entitlement) publish();
  };

  const stops = [
    runtime.watch(
      state => state.journal.phase,
      phase => {
        chosenAt = -Infinity;
        // A restore has closed the journal that the feed came from.
        if (phase === 'opening') publish();
        else publishOnceLoaded();
      },
    ),
    runtime.watch(state => state.entitlement?.active, publishOnceLoaded),
    lifecycle.listen(phase => {
      away = phase !== 'active';
      if (away) publishOnceLoaded();
    }),
    runtime.changes.listen(({ change: { ideas }, origin }) => {
      if (!ideas || origin === 'load') return;
      const withdrawn = ideas.some(
        idea =>
          (idea.deleted || idea.archived) &&
          (published === undefined ||
            snippets.some(({ id }) => id === idea.id)),
      );
      if (withdrawn) publish();
      else if (away) publishOnceLoaded();
    }),
  ];
  return () => stops.forEach(stop => stop());
};
