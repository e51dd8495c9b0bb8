import { DAY_MS } from '@smart-gas-meter/domain/time';
import { fetchWaitingTokens } from 'src/networking';
import { serverNow } from 'src/stores/serverClock';
import { currentSession } from 'src/stores/session';
import {
  dataOf,
  type MeterData,
  withData,
  withWaitingTokens,
} from 'src/stores/syncData';
import {
  changeSyncData,
  heldSyncData,
  restoreSyncData,
} from 'src/stores/syncDataStore';
import { accountApi } from './api';

/** After a day, the account's own list of meters has overtaken it. */
const recentView = ({ view }: MeterData) =>
  view && serverNow().getTime() - Date.parse(view.asOf) < DAY_MS ? view : null;

let lastAsked = 0;
let lastKept = 0;

/** Never rejects: with no connection, the tokens already held stand. */
export async function refreshWaitingTokens() {
  const session = currentSession();
  if (!session) return;
  const turn = ++lastAsked;
  await restoreSyncData();
  const whenAsked = heldSyncData();
  const reply = await fetchWaitingTokens(accountApi).catch(() => null);
  if (!reply || turn < lastKept || currentSession() !== session) return;
  lastKept = turn;

  await changeSyncData(syncData => {
    const known = [...syncData.filter(data => data.ofAccount), ...reply.tokens];
    return [...new Set(known.map(({ meterId }) => meterId))]
      .map(meterId =>
        withWaitingTokens(
          dataOf(syncData, meterId),
          reply.tokens.filter(token => token.meterId === meterId),
          dataOf(whenAsked, meterId),
        ),
      )
      .map(data => ({ ...data, ofAccount: true, view: recentView(data) }))
      .reduce(withData, syncData);
  });
}
