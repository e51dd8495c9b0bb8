import type { Instant } from '@smart-gas-meter/domain/wire/common';
import { createStore, type StoreApi } from 'zustand';
import { asFailure, type CallFailure } from 'src/networking';
import type { RecordFormat } from 'src/utils/recordFormat';
import { accountRecord } from './accountRecord';
import { serverNow } from './serverClock';

interface Held<Data> {
  data: Data;
  updatedAt: Instant;
}

interface ResourceState<Data> {
  /** Undefined until this launch has changed it; the stored copy stands meanwhile. */
  held?: Held<Data> | null;
  failure: CallFailure | null;
}

/** One reply of the server, kept for the signed-in account. */
export interface Resource<Data> {
  store: StoreApi<ResourceState<Data>>;
  peek(): Held<Data> | null;
  /** Never rejects: a failure goes to the store. */
  refresh(): Promise<void>;
  /** Takes what a save returned. Replies asked for before it are then ignored. */
  put(data: Data): void;
  forget(): void;
}

interface ResourceOptions<Data> {
  /** Each step takes and gives the reply with its time. */
  migrations?: RecordFormat<Held<Data>>['migrations'];
  /** Given two replies, says what to keep. By default, the one asked for last. */
  merge?: (held: Data, fresh: Data) => Data;
}

function createResource<Data>(
  key: string,
  load: () => Promise<Data>,
  { migrations, merge }: ResourceOptions<Data>,
): Resource<Data> {
  const saved = accountRecord<Held<Data>>(`cache/${key}`, { migrations });
  const store = createStore<ResourceState<Data>>(() => ({ failure: null }));
  let lastAsked = 0;
  let lastSettled = 0;

  const peek = () => store.getState().held ?? saved.read();

  function keep(fresh: Data) {
    const before = peek();
    const data = before && merge ? merge(before.data, fresh) : fresh;
    const held = { data, updatedAt: serverNow().toISOString() };
    saved.write(held);
    store.setState({ held, failure: null });
  }

  function drop(failure: CallFailure | null) {
    saved.erase();
    store.setState({ held: null, failure });
  }

  async function refresh() {
    const turn = ++lastAsked;
    try {
      const data = await load();
      if (turn < lastSettled) return;
      lastSettled = turn;
      keep(data);
    } catch (error) {
      if (turn < lastSettled) return;
      const failure = asFailure(error);
      const gone = failure.kind === 'refused' && failure.status === 404;
      if (gone) drop(failure);
      else store.setState({ failure });
    }
  }

  return {
    store,
    peek,
    refresh,
    put(data) {
      lastSettled = ++lastAsked;
      keep(data);
    },
    forget() {
      lastSettled = ++lastAsked;
      drop(null);
    },
  };
}

const resources = new Map<string, Resource<unknown>>();

export const forgetCachedResources = () =>
  resources.forEach(resource => resource.forget());

/** Declares a kind of resource, under a name of its own. The same arguments always give the same Resource. */
export function cachedResource<Args extends string[], Data>(
  name: string,
  load: (...args: Args) => Promise<Data>,
  options: ResourceOptions<Data> = {},
) {
  return (...args: Args) => {
    const key = [name, ...args].join('/');
    const resource =
      resources.get(key) ?? createResource(key, () => load(...args), options);
    resources.set(key, resource);
    return resource as Resource<Data>;
  };
}
