import type { SettlementResult } from '@smart-gas-meter/domain/wire/settlements';
import { openSheet, type Progress } from '@smart-gas-meter/sheets/openSheet';
import type {
  RefusedRow,
  SheetOptions,
} from '@smart-gas-meter/sheets/problems';
import { sendSheet } from '@smart-gas-meter/sheets/sendSheet';
import { v4 as newId } from 'uuid';
import { because, dataOf } from '../../networking/api';
import { cache } from '../../networking/cache';
import type { FileKind } from './fileKinds';

export const LAST_UPLOAD = ['upload'];

const MOST_REFUSALS_KEPT = 1_000;

interface Order {
  kind: FileKind;
  file: File;
  options: SheetOptions;
}

export interface Upload extends Order {
  progress: Progress;
  notes: string[];
  counts: Record<string, number>;
  refused: RefusedRow[];
  settlement?: SettlementResult;
  error?: unknown;
  hasEnded?: true;
}

/** Reports through the cache, so that the clerk can take a call meanwhile and come back. */
export async function uploadFile(order: Order): Promise<void> {
  const { kind, file, options } = order;
  let upload: Upload = {
    ...order,
    progress: { stage: 'checked', rows: 0 },
    notes: [],
    counts: {},
    refused: [],
  };
  function tell(news: Partial<Upload>) {
    upload = { ...upload, ...news };
    cache.setQueryData(LAST_UPLOAD, upload);
  }
  const add = (name: string, rows: number) =>
    tell({
      counts: { ...upload.counts, [name]: (upload.counts[name] ?? 0) + rows },
    });
  const onProgress = (progress: Progress) => tell({ progress });
  const sending = {
    id: newId(),
    rowsSent: 0,
    headers: because(`Upload of ${file.name}`),
  };

  tell({});
  try {
    const sheet = await openSheet(file, kind.sheet, { ...options, onProgress });
    tell({ notes: sheet.notes });
    const totals = await sendSheet(sheet, {
      onProgress,
      async send(rows) {
        const { rejected, ...counts } = await dataOf(kind.send(rows, sending));
        sending.rowsSent += rows.length;
        for (const [name, count] of Object.entries(counts))
          if (typeof count === 'number') add(name, count);
        return rejected;
      },
      onRefused(rows) {
        add('refused', rows.length);
        tell({
          refused: [...upload.refused, ...rows].slice(0, MOST_REFUSALS_KEPT),
        });
      },
    });
    if (kind.compare && totals.refused > 0)
      throw new Error(
        'Nothing was compared. Correct these rows, and upload the file again.',
      );
    tell({ settlement: await kind.compare?.(sending), hasEnded: true });
  } catch (error) {
    tell({ error, hasEnded: true });
  }
}
