import { eq, getTableColumns, sql } from 'drizzle-orm';
import { perDatabase } from '../adapters/database';
import { asOneColumn } from '../adapters/oneColumn';
import { sharedQuery } from '../adapters/sharedQuery';
import { meters } from '../registry/tables';
import { payments } from './tables';

/** Finds the payment that a gateway's word is about, with what its token would need. */
export const byGatewayRef = perDatabase(db => {
  const statement = db
    .select({
      payment: asOneColumn(payments.id, getTableColumns(payments)),
      serial: meters.serial,
      sealedDecoderKey: meters.sealedDecoderKey,
    })
    .from(payments)
    .innerJoin(meters, eq(meters.id, payments.meterId))
    .where(
      sql`${payments.gatewayRef} = any((select ${sql.placeholder('refs')}::text[])::text[])`,
    )
    .prepare('payments_by_gateway_ref');
  return sharedQuery(async (refs: readonly string[]) => {
    const rows = await statement.execute({ refs });
    return refs.map(ref => rows.find(row => row.payment?.gatewayRef === ref));
  });
});
