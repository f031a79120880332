import {
  createNavigationContainerRef,
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import fc from 'fast-check';
import React, { useState } from 'react';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { openedApp } from '../../../standins/memoryApp';
import { buildConfig } from '../../constants/config';
import { RuntimeContext } from '../../hooks/runtime';
import { holdDraft } from '../../store/drafts';
import { selectIdea } from '../../store/selectors';
import { targetOf, useLinks } from '../useLinks';

const link = path => `${buildConfig.urlScheme}://${path}`;
const Blank = () => null;
const Stack = createNavigatorFactory(function Bare(props) {
  const { NavigationContent } = useNavigationBuilder(StackRouter, props);
  return <NavigationContent />;
})();

/** Mounts its navigator only while the journal is open, as RootStack does. */
function Root({ navigation, open }) {
  const [ready, setReady] = useState(false);
  useLinks(navigation, ready && open);
  return open ? (
    <NavigationContainer ref={navigation} onReady={() => setReady(true)}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={Blank} />
        <Stack.Screen name="Editor" component={Blank} />
      </Stack.Navigator>
    </NavigationContainer>
  ) : null;
}

async function launchedBy(launchLink) {
  const listeners = new Set();
  Linking.getInitialURL.mockResolvedValue(launchLink);
  Linking.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const { store, runtime } = await openedApp();
  const navigation = createNavigationContainerRef();
  const tree = (open, key) => (
    <Provider store={store}>
      <RuntimeContext value={runtime}>
        <Root key={key} navigation={navigation} open={open} />
      </RuntimeContext>
    </Provider>
  );
  const view = render(tree(false));
  await act(async () => {});
  return {
    store,
    show: (open, key) => act(async () => view.rerender(tree(open, key))),
    tap: url => act(async () => listeners.forEach(heard => heard({ url }))),
    stack: () =>
      navigation
        .getRootState()
        .routes.map(({ name, params }) => params ?? name),
  };
}

test('a cold start opens its link once the journal is open, and never again', async () => {
  const { show, stack } = await launchedBy(link('idea/abc-1'));
  await show(true);
  expect(stack()).toEqual(['Home', { ideaId: 'abc-1' }]);
  await show(false);
  await show(true);
  expect(stack()).toEqual(['Home']);
  await show(true, 'after the crash screen');
  expect(stack()).toEqual(['Home']);
});

test('each warm link saves the open draft and pushes a fresh Editor', async () => {
  const { store, show, tap, stack } = await launchedBy(null);
  await show(true);
  const { draft } = store.dispatch(holdDraft('open'));
  draft.edit(0, { start: 0, end: 0, text: 'Half a thought' });
  await tap(link('new'));
  expect(selectIdea(store.getState(), 'open').body).toBe('Half a thought');
  await tap(link('new?listen=true'));
  expect(stack()).toEqual(['Home', {}, {}]);
});

test('a link that comes during a restore waits for the new navigator', async () => {
  const { show, tap, stack } = await launchedBy(null);
  await show(true);
  await show(false);
  await tap(link('new'));
  await show(true);
  expect(stack()).toEqual(['Home', {}]);
});

test.each([
  link(''),
  link('newer'),
  link('idea/'),
  link('idea/../new'),
  link('idea/a%2Fb'),
  link('Editor?listen=true'),
  'https://new',
])('%s opens nothing', url => expect(targetOf(url)).toBeUndefined());

test('no link carries more than an id', () =>
  fc.assert(
    fc.property(fc.webQueryParameters(), fc.uuid(), (query, ideaId) => {
      expect(targetOf(link(`new?listen=true&${query}`))).toEqual({});
      expect(targetOf(link(`idea/${ideaId}?${query}`))).toEqual({ ideaId });
    }),
  ));
