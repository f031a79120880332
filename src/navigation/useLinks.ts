// The widgets' links: SCHEME://new and SCHEME://idea/ID. Any app can send one, so nothing else is read from it.
import {
  StackActions,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { buildConfig } from '../constants/config';
import { useAct, useRuntime } from '../hooks/runtime';
import { flushDrafts } from '../store/drafts';
import type { Runtime } from '../store/state';
import { idSchema } from '../types/model';
import type { Routes } from '../types/routes';

interface Target {
  ideaId?: string;
}

export function targetOf(url: string): Target | undefined {
  const [, scheme, ideaId] =
    /^([^:]+):\/\/(?:new|idea\/([^/?#]+))\/?(?:[?#]|$)/.exec(url) ?? [];
  if (scheme?.toLowerCase() !== buildConfig.urlScheme.toLowerCase())
    return undefined;
  if (ideaId === undefined) return {};
  return idSchema.safeParse(ideaId).success ? { ideaId } : undefined;
}

/** iOS gives the launch's link to whoever asks, for as long as the app runs. */
const launchLinkTaken = new WeakSet<Runtime>();

/** Opens each link once. One that comes before the navigator is `ready` waits for it. */
export function useLinks(
  navigation: NavigationContainerRefWithCurrent<Routes>,
  ready: boolean,
): void {
  const runtime = useRuntime();
  const act = useAct();
  const [waiting, setWaiting] = useState<Target>();

  useEffect(() => {
    const receive = (url: string | null | undefined): void => {
      const target = url && targetOf(url);
      if (target) setWaiting(target);
    };
    const subscription = Linking.addEventListener('url', ({ url }) =>
      receive(url),
    );
    if (!launchLinkTaken.has(runtime)) {
      launchLinkTaken.add(runtime);
      void Linking.getInitialURL().then(receive);
    }
    return () => subscription.remove();
  }, [runtime]);

  useEffect(() => {
    if (!waiting || !ready) return;
    setWaiting(undefined);
    act(flushDrafts());
    navigation.dispatch(StackActions.push('Editor', waiting));
  }, [act, navigation, ready, waiting]);
}
