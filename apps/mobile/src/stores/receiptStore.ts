import { createStore } from 'zustand';
import { reportCrash } from 'src/device/crashReports';
import type { Receipt } from './receipt';
import { RECEIPTS_FORMAT } from './receiptFormat';
import { secretRecord } from './secretRecord';

const orNull = (receipts: Receipt[]) => (receipts.length > 0 ? receipts : null);

const ofGuests = (receipts: Receipt[]) =>
  receipts.filter(({ request }) => request.guest);

/** In the keychain, since a payment's id opens its receipt. A list, so that a new payment replaces none. */
const saved = secretRecord<Receipt[]>('receipts', {
  ...RECEIPTS_FORMAT,
  guestPart: receipts => orNull(ofGuests(receipts)),
});

export interface ReceiptsState {
  /** Oldest first. */
  receipts: Receipt[];
  /** The keychain refused the last save, so a restart would lose what is shown. */
  unsaved: boolean;
}

export const receiptStore = createStore<ReceiptsState>(() => ({
  receipts: [],
  unsaved: false,
}));

export const heldReceipts = () => receiptStore.getState().receipts;

const hasId = (requestId: string) => (receipt: Receipt) =>
  receipt.request.requestId === requestId;

export const receiptIn = (receipts: Receipt[], requestId: string) =>
  receipts.find(hasId(requestId));

/**
 * Makes one change to memory and to what the keychain holds, so receipts that
 * this launch could not read are never written over. A failing keychain does not
 * stop a top-up: the server delivers the credit whatever the phone remembers.
 */
async function change(edit: (receipts: Receipt[]) => Receipt[]) {
  receiptStore.setState({ receipts: edit(heldReceipts()) });
  try {
    await saved.update(stored =>
      orNull(edit(stored ?? []).filter(({ seen }) => !seen)),
    );
    receiptStore.setState({ unsaved: false });
  } catch (error) {
    reportCrash(error);
    receiptStore.setState({ unsaved: true });
  }
}

export async function restoreReceipts() {
  try {
    const stored = (await saved.read()) ?? [];
    const isNew = ({ request }: Receipt) =>
      !receiptIn(heldReceipts(), request.requestId);
    receiptStore.setState({
      receipts: [...stored.filter(isNew), ...heldReceipts()],
    });
  } catch (error) {
    reportCrash(error);
  }
}

export function putReceipt(receipt: Receipt) {
  const isSame = hasId(receipt.request.requestId);
  return change(receipts =>
    receipts.some(isSame)
      ? receipts.map(held => (isSame(held) ? receipt : held))
      : [...receipts, receipt],
  );
}

/** Does nothing to a receipt that is closed, so a late reply cannot bring one back. */
export async function amendReceipt(
  requestId: string,
  fields: Partial<Receipt>,
) {
  const before = receiptIn(heldReceipts(), requestId);
  if (!before) return;
  const after = { ...before, ...fields };
  const changed = JSON.stringify(after) !== JSON.stringify(before);
  if (changed || receiptStore.getState().unsaved) await putReceipt(after);
}

export const eraseReceipt = (requestId: string) =>
  change(receipts => receipts.filter(receipt => !hasId(requestId)(receipt)));

export function eraseAccountReceipts() {
  receiptStore.setState({ receipts: ofGuests(heldReceipts()) });
  return saved.eraseAccountPart();
}
