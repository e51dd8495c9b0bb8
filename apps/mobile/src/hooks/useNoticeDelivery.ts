import { SECOND_MS } from '@smart-gas-meter/domain/time';
import type { Notice } from '@smart-gas-meter/domain/wire/notices';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { heldMeters, linkedMeters } from 'src/account/linkedMeters';
import { accountSettings } from 'src/account/profile';
import { notificationTray } from 'src/device/notifications';
import { collectNotices, pushChannel } from 'src/notices/pushChannel';
import type { NotificationTarget } from 'src/types/notifications';
import type { RootNavigation } from 'src/types/routes';
import { useRepeat } from './useRepeat';
import { useAccountId } from './useSession';

const COLLECT_EVERY_MS = 30 * SECOND_MS;

function open(navigation: RootNavigation, { opens, id }: NotificationTarget) {
  if (opens === 'complaint')
    navigation.navigate('ComplaintDetail', { complaintId: id });
  else navigation.navigate('MeterDetail', { meterId: id });
}

/** The screens must not be behind the notice that points to them. */
function catchUp(notice: Notice) {
  if ('meterId' in notice) void linkedMeters().refresh();
}

function listen(navigation: RootNavigation) {
  const stops = [
    pushChannel.onMessage(pushChannel.show),
    pushChannel.onMessage(catchUp),
    notificationTray.onTap(target => open(navigation, target)),
  ];
  return () => stops.forEach(stop => stop());
}

/** Shows notices and follows taps on them, on whatever screen the customer is. */
export function useNoticeDelivery(navigation: RootNavigation) {
  const accountId = useAccountId();
  useStore(linkedMeters().store);
  const balances = heldMeters()
    .map(({ balance }) => balance)
    .join();
  const hasMeter = balances !== '';

  useEffect(
    () => (accountId ? listen(navigation) : undefined),
    [accountId, navigation],
  );

  // The system asks only once, so wait until there is a meter to have news of.
  useEffect(() => {
    if (hasMeter && accountSettings().peek()?.data.notifyOn !== false)
      void pushChannel.register();
  }, [hasMeter]);

  // A balance that has moved may have news behind it, which should arrive with the new figure.
  useRepeat(collectNotices, accountId ? COLLECT_EVERY_MS : null, balances);
}
