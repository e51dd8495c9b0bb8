CREATE TABLE "late_use" (
	"supply_id" uuid NOT NULL,
	"month" text NOT NULL,
	"litres" bigint NOT NULL,
	"cost" bigint NOT NULL
);--> statement-breakpoint
CREATE TABLE "reading_archives" (
	"until" timestamp (3) with time zone PRIMARY KEY NOT NULL
);--> statement-breakpoint
CREATE TABLE "statement_findings" (
	"statement_id" uuid PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor" text NOT NULL,
	"note" text NOT NULL
);--> statement-breakpoint
ALTER TABLE "supplies" ALTER COLUMN "statement_due_at" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "tax_rates" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "daily_usage" ADD COLUMN "estimates" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "readings" ADD COLUMN "span_ms" bigint;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "first_day" date;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "last_day" date;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "is_final" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "number" bigint;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "supplier" jsonb;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "address" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "consumer_number" text;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "meters" jsonb;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "estimated_days" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "tax_lines" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "lines" jsonb;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "unexplained" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "statements" ADD COLUMN "left_off" jsonb;--> statement-breakpoint
ALTER TABLE "statement_findings" ADD CONSTRAINT "statement_findings_statement_id_statements_id_fk" FOREIGN KEY ("statement_id") REFERENCES "public"."statements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "late_use_supply_id_index" ON "late_use" USING btree ("supply_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_unusual" ON "ledger_entries" USING btree ("device_id") WHERE from_place <> 'Gateway' and cause <> 'Delivered';--> statement-breakpoint
CREATE INDEX "statements_unexplained" ON "statements" USING btree ("number") WHERE abs(unexplained) > 100000;--> statement-breakpoint
CREATE INDEX "installations_of_device" ON "installations" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "installations_of_supply" ON "installations" USING btree ("supply_id");--> statement-breakpoint
ALTER TABLE "statements" ADD CONSTRAINT "statements_number_unique" UNIQUE("number");--> statement-breakpoint
-- An issued statement gets what its invoice has always shown, so it reads as it did.
UPDATE statements SET
	first_day = (month || '-01')::date,
	last_day = ((month || '-01')::date + interval '1 month - 1 day')::date,
	consumer_number = meter.consumer_number,
	meters = jsonb_build_array(jsonb_build_object('serial', meter.serial,
		'startLitres', opening_litres, 'endLitres', closing_litres, 'until', NULL, 'unreadSince', NULL)),
	lines = jsonb_build_array(jsonb_build_object('cause', 'Unitemised', 'amount', adjustment)),
	left_off = jsonb_build_object('balance', closing_balance,
		'chargedThrough', ((month || '-01')::date + interval '1 month - 1 day')::date,
		'signedAt', (date_part('epoch', statements.last_reading_at) * 1000)::bigint,
		'adjusted', '[]'::jsonb, 'handovers', '{}'::jsonb, 'overcharge', 0)
FROM meters AS meter WHERE meter.id = statements.supply_id;--> statement-breakpoint
ALTER TABLE "statements"
	ALTER COLUMN "first_day" SET NOT NULL,
	ALTER COLUMN "last_day" SET NOT NULL,
	ALTER COLUMN "consumer_number" SET NOT NULL,
	ALTER COLUMN "meters" SET NOT NULL,
	ALTER COLUMN "lines" SET NOT NULL,
	ALTER COLUMN "left_off" SET NOT NULL;--> statement-breakpoint
-- Gas that is neither stated yet nor from a later month arrived late. A first supply has its device's id.
INSERT INTO late_use (supply_id, month, litres, cost)
SELECT devices.id, stated.month, late.litres, late.cost
FROM devices
CROSS JOIN LATERAL (SELECT * FROM statements WHERE supply_id = devices.id ORDER BY month DESC LIMIT 1) AS stated
CROSS JOIN LATERAL (
	SELECT devices.gas_litres_total - stated.gas_litres_total - coalesce(sum(day.litres - history_litres), 0) AS litres,
		devices.gas_cost_total - stated.gas_cost_total - coalesce(sum(day.cost - history_cost), 0) AS cost
	FROM daily_usage AS day WHERE day.supply_id = devices.id AND day.date > stated.last_day
) AS late
WHERE late.litres <> 0 OR late.cost <> 0;--> statement-breakpoint
ALTER TABLE "devices" DROP COLUMN "gas_litres_total", DROP COLUMN "gas_cost_total";--> statement-breakpoint
ALTER TABLE "statements" DROP COLUMN "gas_litres_total", DROP COLUMN "gas_cost_total";--> statement-breakpoint
CREATE FUNCTION refuse_statement_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'A statement is never changed or deleted';
END $$;--> statement-breakpoint
CREATE TRIGGER statements_never_change BEFORE UPDATE OR DELETE OR TRUNCATE ON statements
	FOR EACH STATEMENT EXECUTE FUNCTION refuse_statement_change();--> statement-breakpoint
-- The readings so far become the first partition, with their indexes. They are read, and not rewritten.
ALTER TABLE "readings" RENAME TO "readings_first";--> statement-breakpoint
ALTER INDEX "readings_device_id_at_rank_pk" RENAME TO "readings_first_pkey";--> statement-breakpoint
ALTER INDEX "readings_counter" RENAME TO "readings_first_counter";--> statement-breakpoint
ALTER INDEX "readings_set_aside" RENAME TO "readings_first_set_aside";--> statement-breakpoint
ALTER INDEX "readings_steps" RENAME TO "readings_first_steps";--> statement-breakpoint
ALTER INDEX "readings_adjustments" RENAME TO "readings_first_adjustments";--> statement-breakpoint
CREATE TABLE "readings" (
	LIKE "readings_first" INCLUDING DEFAULTS,
	CONSTRAINT "readings_device_id_at_rank_pk" PRIMARY KEY("device_id","at","rank")
) PARTITION BY RANGE ("at");--> statement-breakpoint
CREATE INDEX "readings_set_aside" ON "readings" USING btree ("at","device_id","rank") WHERE verdict > 'Step';--> statement-breakpoint
CREATE INDEX "readings_steps" ON "readings" USING btree ("at","device_id","rank") WHERE verdict = 'Step';--> statement-breakpoint
CREATE INDEX "readings_adjustments" ON "readings" USING btree ("at","device_id","rank") WHERE abs(adjustment) > 100000;--> statement-breakpoint
DO $$
DECLARE
	month timestamp := date_trunc('month',
		greatest(now(), (SELECT max(at) FROM readings_first)) AT TIME ZONE 'UTC') + interval '1 month';
	next text := 'readings_from_' || to_char(month, 'YYYY_MM');
BEGIN
	EXECUTE format('CREATE TABLE %I (LIKE readings_first INCLUDING ALL)', next);
	EXECUTE format('ALTER TABLE readings ATTACH PARTITION readings_first FOR VALUES FROM (MINVALUE) TO (%L)',
		month AT TIME ZONE 'UTC');
	EXECUTE format('ALTER TABLE readings ATTACH PARTITION %I FOR VALUES FROM (%L) TO (MAXVALUE)',
		next, month AT TIME ZONE 'UTC');
END $$;
