import { accounts } from './accounts';
import { bluetooth } from './bluetooth';
import { common } from './common';
import { complaints } from './complaints';
import { credit } from './credit';
import { moves } from './moves';
import { quickPay } from './quickPay';
import { statements } from './statements';

export const name = 'English';

export const words = {
  accounts,
  bluetooth,
  common,
  complaints,
  credit,
  moves,
  quickPay,
  statements,
};

/** moment's own names are English. */
export const calendar = {};
