import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { accountApi } from '../src/account/api';
import { signOut, startSession } from '../src/account/signInAndOut';
import { useConnectionWatch } from '../src/hooks/useConnection';
import { usePagedResource } from '../src/hooks/usePagedResource';
import { useResource } from '../src/hooks/useResource';
import { cachedResource } from '../src/stores/cachedResource';
import { pagedResource } from '../src/stores/pagedResource';
import { restoreSession } from '../src/stores/session';
import { setOnline, signIn, storedOnDevice, USER } from './fixtures/app';
import { forgetMemory } from './fixtures/libraries/zustand';
import { records, refusal, serveSignedIn, standIn } from './fixtures/standIn';

const GAUGE = 'GET /gauge';
const server = records(() => ({
  level: 1,
  pages: {
    first: { items: ['a', 'b'], nextCursor: 'more' },
    more: { items: ['b', 'c'], nextCursor: null },
  },
}));
serveSignedIn(GAUGE, () => ({ level: server.level }));
serveSignedIn(
  'GET /letters',
  ({ query }) => server.pages[query.cursor ?? 'first'],
);

const gauge = cachedResource('gauge', () => accountApi.get('/gauge'))();
const letters = pagedResource(
  'letters',
  cursor => accountApi.get('/letters', { params: { cursor } }),
  String,
)();

const focusedScreen = { isFocused: () => true, addListener: () => () => {} };
const wrapper = ({ children }) => (
  <NavigationContext value={focusedScreen}>{children}</NavigationContext>
);

function onScreen(useShown) {
  const useWatched = () => {
    useConnectionWatch();
    return useShown();
  };
  return renderHook(useWatched, { wrapper }).result;
}

const useGauge = () => useResource(gauge);
const useLetters = () => usePagedResource(letters);
const settle = () => act(async () => {});

beforeEach(signIn);

test('after a restart the stored copy is in the first render, then the fresh one', async () => {
  await gauge.refresh();
  forgetMemory();
  await restoreSession();
  server.level = 2;
  const shown = onScreen(useGauge);
  expect(shown.current.data).toEqual({ level: 1 });
  await settle();
  expect(shown.current.data).toEqual({ level: 2 });
});

test('offline it keeps its data and says why, and reconnecting refreshes it', async () => {
  const shown = onScreen(useGauge);
  await settle();
  await setOnline(false);
  expect(shown.current).toMatchObject({
    data: { level: 1 },
    failure: { kind: 'offline' },
  });
  server.level = 2;
  await setOnline(true);
  expect(shown.current).toMatchObject({ data: { level: 2 }, failure: null });
});

test('a failed load is tried again by itself, well before the next refresh', async () => {
  jest.useFakeTimers();
  standIn.fail(GAUGE, 'fault');
  const shown = onScreen(useGauge);
  await settle();
  expect(shown.current).toMatchObject({
    data: null,
    failure: { kind: 'fault' },
  });
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(shown.current).toMatchObject({ data: { level: 1 }, failure: null });
});

test.each([
  ['a newer reply', () => gauge.refresh()],
  ['a save', () => gauge.put({ level: 2 })],
])('an older reply never replaces %s', async (_name, overtake) => {
  const release = standIn.hold(GAUGE);
  const slow = gauge.refresh();
  await settle();
  server.level = 2;
  await overtake();
  release();
  await slow;
  expect(gauge.peek().data).toEqual({ level: 2 });
});

test("a reply that lands after sign-out is not the next account's", async () => {
  await gauge.refresh();
  const release = standIn.hold(GAUGE);
  const slow = gauge.refresh();
  await settle();
  await signOut();
  expect(storedOnDevice()).toEqual([]);
  await startSession({ token: 'other', user: { ...USER, id: 'user-2' } });
  release();
  await slow;
  expect(gauge.peek()).toBeNull();
});

test('a fault keeps the copy, and a 404 drops it', async () => {
  await gauge.refresh();
  standIn.fail(GAUGE, 'fault');
  await gauge.refresh();
  expect(gauge.peek()).not.toBeNull();
  standIn.fail(GAUGE, refusal(404, 'MeterNotFound'));
  await gauge.refresh();
  expect(gauge.peek()).toBeNull();
});

test('pages join without repeats, and one that fails can be asked for again', async () => {
  const shown = onScreen(useLetters);
  await settle();
  standIn.fail('GET /letters', 'timeout');
  await act(shown.current.loadMore);
  expect(shown.current).toMatchObject({
    data: ['a', 'b'],
    hasMore: true,
    moreFailure: { kind: 'timeout' },
  });
  await act(shown.current.loadMore);
  expect(shown.current).toMatchObject({
    data: ['a', 'b', 'c'],
    hasMore: false,
    moreFailure: null,
  });
});
