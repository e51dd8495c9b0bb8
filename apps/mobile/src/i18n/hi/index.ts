import type { Calendar, Translation } from '../translation';
import { accounts } from './accounts';
import { bluetooth } from './bluetooth';
import { common } from './common';
import { complaints } from './complaints';
import { credit } from './credit';
import { moves } from './moves';
import { quickPay } from './quickPay';
import { statements } from './statements';

export const name = 'हिन्दी';

export const words: Translation = {
  accounts,
  bluetooth,
  common,
  complaints,
  credit,
  moves,
  quickPay,
  statements,
};

function partOfDay(hour: number) {
  if (hour < 4 || hour >= 20) return 'रात';
  if (hour < 12) return 'सुबह';
  return hour < 16 ? 'दोपहर' : 'शाम';
}

export const calendar: Calendar = {
  months: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(
    ' ',
  ),
  monthsShort: 'जन फ़र मार्च अप्रैल मई जून जुल अग सित अक्टू नव दिस'.split(' '),
  weekdays: 'रविवार सोमवार मंगलवार बुधवार गुरुवार शुक्रवार शनिवार'.split(' '),
  weekdaysShort: 'रवि सोम मंगल बुध गुरु शुक्र शनि'.split(' '),
  meridiem: partOfDay,
};
