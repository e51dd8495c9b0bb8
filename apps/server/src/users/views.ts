import { moneyText } from '@smart-gas-meter/domain/money';
import type {
  AccountSettings,
  User,
} from '@smart-gas-meter/domain/wire/account';
import { notSignedIn } from '../http/refusal';
import type { users } from './tables';

type UserRow = typeof users.$inferSelect;

/** An account can be deleted from another phone between a request's guard and its query. */
export function stillThere<Row>([row]: Row[]): Row {
  if (!row) throw notSignedIn();
  return row;
}

export const userOnWire = (user: UserRow): User => ({
  id: user.id,
  phone: user.phone,
  email: user.email,
  name: user.name,
  createdAt: user.createdAt.toISOString(),
});

export const settingsOnWire = (user: UserRow): AccountSettings => ({
  userId: user.id,
  notifyOn: user.notifyOn,
  language: user.language,
  lowBalanceThreshold:
    user.lowBalanceThreshold === null
      ? null
      : moneyText(user.lowBalanceThreshold),
});
