import { scmText } from '@smart-gas-meter/domain/money';
import type { Invoice } from './invoice';
import { COLOURS, FULL_WIDTH, splitColumn, type Sheet } from './sheet';

const COLUMNS = 4;
const ROW = 14;
const HEADING = 19;
const LABEL_WIDTH = 38;
const FIGURE_WIDTH = 36;
const GAP_BELOW = 12;

/** Each day's figure beside a bar, so that the table also reads as a chart. */
export function drawDailyUse(sheet: Sheet, { days }: Invoice) {
  const rows = Math.ceil(days.length / COLUMNS);
  const height = HEADING + rows * ROW;
  sheet.makeRoom(height);
  sheet.caption('Daily use, SCM', FULL_WIDTH, sheet.y);
  sheet.rule(FULL_WIDTH, sheet.y + 13);
  const columnAt = splitColumn(FULL_WIDTH, COLUMNS, 24);
  const most = Math.max(...days.map(day => day.litres ?? 0));

  days.forEach(({ label, litres, estimated }, index) => {
    const column = columnAt(Math.floor(index / rows));
    const y = sheet.y + HEADING + (index % rows) * ROW;
    const track = column.width - LABEL_WIDTH - FIGURE_WIDTH;
    const drawBar = (width: number, colour: string) =>
      sheet.pdf.rect(column.x + LABEL_WIDTH, y + 3, width, 5).fill(colour);
    sheet.write(estimated ? `${label}*` : label, column, y, {
      size: 8,
      colour: COLOURS.soft,
    });
    drawBar(track, COLOURS.well);
    if (litres)
      drawBar(
        (track * litres) / most,
        estimated ? COLOURS.estimate : COLOURS.accent,
      );
    sheet.write(litres === null ? '–' : scmText(litres), column, y, {
      size: 8,
      align: 'right',
    });
  });
  sheet.y += height + GAP_BELOW;
}
