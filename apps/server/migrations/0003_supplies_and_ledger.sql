-- Each meter becomes a supply, a device, an installation and a plan term. Supply and
-- device both keep its id, so ids on phones stay valid and no reading is rewritten.
ALTER TABLE "meters" RENAME TO "devices";--> statement-breakpoint
ALTER TABLE "devices" RENAME CONSTRAINT "meters_pkey" TO "devices_pkey";--> statement-breakpoint
ALTER TABLE "devices" RENAME CONSTRAINT "meters_serial_unique" TO "devices_serial_unique";--> statement-breakpoint
CREATE TABLE "supplies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"consumer_number" text NOT NULL,
	"customer_name" text NOT NULL,
	"mobile" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"statement_due_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "supplies_close_after_opening" CHECK (closed_at >= opened_at)
);--> statement-breakpoint
CREATE TABLE "installations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"supply_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"start_litres" bigint,
	"start_balance" bigint NOT NULL,
	"start_credit_total" bigint NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"ended_by" text,
	"end_litres" bigint,
	"end_balance" bigint,
	"end_credit_total" bigint,
	CONSTRAINT "installations_end_whole" CHECK (num_nulls(ended_at, ended_by, end_balance, end_credit_total) in (0, 4)),
	CONSTRAINT "installations_end_after_start" CHECK (ended_at >= started_at)
);--> statement-breakpoint
CREATE TABLE "plan_terms" (
	"supply_id" uuid NOT NULL,
	"valid_from" date NOT NULL,
	"plan_id" text NOT NULL,
	CONSTRAINT "plan_terms_supply_id_valid_from_pk" PRIMARY KEY("supply_id","valid_from")
);--> statement-breakpoint
INSERT INTO supplies (id, consumer_number, customer_name, mobile, opened_at, statement_due_at)
SELECT id, consumer_number, customer_name, mobile, opened_at, statement_due_at FROM devices;--> statement-breakpoint
INSERT INTO installations (supply_id, device_id, started_at, start_litres, start_balance, start_credit_total)
SELECT id, id, opened_at, opening_litres, opening_balance, opening_credit_total FROM devices;--> statement-breakpoint
-- A first term also covers the days before it, so the zone does not matter.
INSERT INTO plan_terms (supply_id, valid_from, plan_id)
SELECT id, (opened_at AT TIME ZONE 'UTC')::date, plan_id FROM devices;--> statement-breakpoint
ALTER TABLE "devices"
	DROP COLUMN "consumer_number", DROP COLUMN "customer_name", DROP COLUMN "mobile",
	DROP COLUMN "plan_id", DROP COLUMN "opening_litres", DROP COLUMN "statement_due_at",
	ADD COLUMN "removed_at" timestamp (3) with time zone,
	ADD COLUMN "final_credit_total" bigint,
	ADD COLUMN "removal_note" text;--> statement-breakpoint
UPDATE devices SET removed_at = account.removed_at,
	final_credit_total = account.final_credit_total, removal_note = account.removal_note
FROM credit_accounts AS account WHERE account.meter_id = devices.id AND account.removed_at IS NOT NULL;--> statement-breakpoint
ALTER TABLE "complaints" DROP CONSTRAINT "complaints_meter_id_meters_id_fk";--> statement-breakpoint
ALTER TABLE "meter_links" DROP CONSTRAINT "meter_links_meter_id_meters_id_fk";--> statement-breakpoint
ALTER TABLE "payments" DROP CONSTRAINT "payments_meter_id_meters_id_fk";--> statement-breakpoint
ALTER TABLE "statements" DROP CONSTRAINT "statements_meter_id_meters_id_fk";--> statement-breakpoint
ALTER TABLE "counter_clashes" DROP CONSTRAINT "counter_clashes_meter_id_meters_id_fk";--> statement-breakpoint
ALTER TABLE "complaints" RENAME COLUMN "meter_id" TO "supply_id";--> statement-breakpoint
ALTER TABLE "notices" RENAME COLUMN "meter_id" TO "supply_id";--> statement-breakpoint
ALTER TABLE "payments" RENAME COLUMN "meter_id" TO "supply_id";--> statement-breakpoint
ALTER TABLE "credit_tokens" RENAME COLUMN "meter_id" TO "supply_id";--> statement-breakpoint
ALTER TABLE "meter_links" RENAME COLUMN "meter_id" TO "supply_id";--> statement-breakpoint
ALTER TABLE "meter_links" RENAME CONSTRAINT "meter_links_user_id_meter_id_pk" TO "meter_links_user_id_supply_id_pk";--> statement-breakpoint
ALTER TABLE "statements" RENAME COLUMN "meter_id" TO "supply_id";--> statement-breakpoint
ALTER TABLE "statements" RENAME CONSTRAINT "statements_meterId_month_unique" TO "statements_supplyId_month_unique";--> statement-breakpoint
ALTER TABLE "daily_usage" RENAME COLUMN "meter_id" TO "supply_id";--> statement-breakpoint
ALTER TABLE "daily_usage" RENAME CONSTRAINT "daily_usage_meter_id_date_pk" TO "daily_usage_supply_id_date_pk";--> statement-breakpoint
ALTER TABLE "readings" RENAME COLUMN "meter_id" TO "device_id";--> statement-breakpoint
ALTER TABLE "readings" RENAME CONSTRAINT "readings_meter_id_at_rank_pk" TO "readings_device_id_at_rank_pk";--> statement-breakpoint
ALTER TABLE "future_readings" RENAME COLUMN "meter_id" TO "device_id";--> statement-breakpoint
ALTER TABLE "future_readings" RENAME CONSTRAINT "future_readings_at_meter_id_rank_pk" TO "future_readings_at_device_id_rank_pk";--> statement-breakpoint
ALTER TABLE "counter_clashes" RENAME COLUMN "meter_id" TO "device_id";--> statement-breakpoint
ALTER TABLE "counter_clashes" RENAME CONSTRAINT "counter_clashes_meter_id_counter_pk" TO "counter_clashes_device_id_counter_pk";--> statement-breakpoint
ALTER INDEX "complaints_of_meter" RENAME TO "complaints_of_supply";--> statement-breakpoint
ALTER INDEX "meter_links_meter_id_index" RENAME TO "meter_links_supply_id_index";--> statement-breakpoint
ALTER INDEX "counter_clashes_at_meter_id_counter_index" RENAME TO "counter_clashes_at_device_id_counter_index";--> statement-breakpoint
-- Until now, all that staff did was done with the one key.
ALTER TABLE "refunds" ADD COLUMN "actor" text DEFAULT 'key' NOT NULL;--> statement-breakpoint
ALTER TABLE "refunds" ALTER COLUMN "actor" DROP DEFAULT;--> statement-breakpoint
-- A token now holds what it needs to know of its payment.
DROP INDEX "credit_tokens_by_meter", "credit_tokens_undelivered";--> statement-breakpoint
ALTER TABLE "credit_tokens"
	DROP CONSTRAINT "credit_tokens_only_for_paid",
	DROP CONSTRAINT "credit_tokens_one_for_each_payment",
	DROP CONSTRAINT "credit_tokens_delivery",
	ALTER COLUMN "state" TYPE text,
	ADD COLUMN "device_id" uuid,
	ADD COLUMN "paid_at" timestamp (3) with time zone,
	ADD COLUMN "reference" text,
	ADD COLUMN "amount" bigint,
	ADD COLUMN "currency" text,
	ADD COLUMN "credit_total_before" bigint,
	ADD COLUMN "withdrawn_to" text;--> statement-breakpoint
DROP TYPE "public"."token_state";--> statement-breakpoint
UPDATE credit_tokens SET device_id = payments.supply_id, paid_at = payments.paid_at,
	reference = payments.reference, amount = payments.amount, currency = payments.currency,
	credit_total_before = payments.credit_total_before,
	withdrawn_to = CASE WHEN payments.status = 'Refunded' THEN 'Refunded' END,
	state = CASE WHEN closing_note IS NULL THEN state ELSE 'ClosedByStaff' END
FROM payments WHERE payments.id = payment_id;--> statement-breakpoint
ALTER TABLE "payments"
	DROP CONSTRAINT "payments_as_paid",
	ADD CONSTRAINT "payments_as_paid" UNIQUE("id","paid_at");--> statement-breakpoint
ALTER TABLE "credit_tokens"
	ALTER COLUMN "device_id" SET NOT NULL,
	ALTER COLUMN "paid_at" SET NOT NULL,
	ALTER COLUMN "reference" SET NOT NULL,
	ALTER COLUMN "amount" SET NOT NULL,
	ALTER COLUMN "currency" SET NOT NULL,
	ALTER COLUMN "credit_total_before" SET NOT NULL,
	ADD CONSTRAINT "credit_tokens_delivery" CHECK (("delivered_at" is null) = ("state" in ('Issued', 'Failed'))),
	ADD CONSTRAINT "credit_tokens_only_for_paid" FOREIGN KEY ("payment_id","paid_at") REFERENCES "public"."payments"("id","paid_at") MATCH FULL;--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supply_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"amount" bigint NOT NULL,
	"rounding" bigint DEFAULT 0 NOT NULL,
	"from_place" text NOT NULL,
	"to_place" text NOT NULL,
	"cause" text NOT NULL,
	"cause_key" text NOT NULL,
	"reference" text,
	"actor" text NOT NULL,
	"note" text,
	CONSTRAINT "ledger_entries_one_for_a_cause" UNIQUE("cause_key"),
	CONSTRAINT "ledger_entries_move_credit" CHECK (amount > 0 and rounding between 0 and amount and from_place <> to_place)
);--> statement-breakpoint
CREATE TABLE "ledger_totals" (
	"supply_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"waiting" bigint NOT NULL,
	"delivered" bigint NOT NULL,
	CONSTRAINT "ledger_totals_device_id_supply_id_pk" PRIMARY KEY("device_id","supply_id")
);--> statement-breakpoint
-- Each past token was paid for, and may have been delivered, refunded or both.
-- If both, the later of the two was the supplier's loss.
INSERT INTO ledger_entries (supply_id, device_id, at, amount, rounding, from_place, to_place, cause, cause_key, reference, actor, note)
SELECT token.supply_id, token.device_id, step.at, credited, credited - token.amount,
	step.from_place, step.to_place, step.cause, step.cause_key, token.reference, step.actor, step.note
FROM credit_tokens AS token
JOIN payments ON payments.id = token.payment_id
LEFT JOIN refunds ON refunds.payment_id = token.payment_id
CROSS JOIN LATERAL (SELECT CASE WHEN withdrawn_to IS NOT NULL THEN payments.ended_at END AS refunded_at) AS refund
CROSS JOIN LATERAL (VALUES
	(1, issued_at, 'Gateway', 'Waiting', 'Paid', 'paid:' || token.reference, 'gateway', NULL),
	(2, delivered_at, CASE WHEN refunded_at < delivered_at THEN 'WrittenOff' ELSE 'Waiting' END, 'Meter',
		CASE WHEN closing_note IS NULL THEN 'Delivered' ELSE 'ClosedByStaff' END, 'delivered:' || token.id,
		CASE WHEN closing_note IS NULL THEN 'meter' ELSE 'key' END, closing_note),
	(3, refunded_at, CASE WHEN delivered_at <= refunded_at THEN 'WrittenOff' ELSE 'Waiting' END, 'Refunded',
		'Refunded', 'withdrawn:' || token.id, 'key', refunds.note)
) AS step (turn, at, from_place, to_place, cause, cause_key, actor, note)
WHERE step.at IS NOT NULL
ORDER BY step.at, step.turn;--> statement-breakpoint
-- No time was kept for these, so they take that of the last reading, which holds the credit.
INSERT INTO ledger_entries (supply_id, device_id, at, amount, from_place, to_place, cause, cause_key, actor)
SELECT id, id, last_reading_at, unrecorded, 'WrittenOff', 'Meter', 'AcceptedByStaff', 'accepted:' || id, 'key'
FROM credit_accounts JOIN devices ON devices.id = meter_id WHERE unrecorded > 0;--> statement-breakpoint
INSERT INTO ledger_totals (supply_id, device_id, waiting, delivered)
SELECT supply_id, device_id,
	sum(CASE 'Waiting' WHEN to_place THEN amount WHEN from_place THEN -amount ELSE 0 END),
	sum(CASE to_place WHEN 'Meter' THEN amount ELSE 0 END)
FROM ledger_entries GROUP BY supply_id, device_id;--> statement-breakpoint
DROP TABLE "credit_accounts";--> statement-breakpoint
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'A ledger entry is never changed or deleted';
END $$;--> statement-breakpoint
CREATE TRIGGER ledger_entries_never_change BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
	FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_supply_id_supplies_id_fk" FOREIGN KEY ("supply_id") REFERENCES "public"."supplies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_totals" ADD CONSTRAINT "ledger_totals_supply_id_supplies_id_fk" FOREIGN KEY ("supply_id") REFERENCES "public"."supplies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_totals" ADD CONSTRAINT "ledger_totals_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_supply_id_supplies_id_fk" FOREIGN KEY ("supply_id") REFERENCES "public"."supplies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counter_clashes" ADD CONSTRAINT "counter_clashes_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statements" ADD CONSTRAINT "statements_supply_id_supplies_id_fk" FOREIGN KEY ("supply_id") REFERENCES "public"."supplies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installations" ADD CONSTRAINT "installations_supply_id_supplies_id_fk" FOREIGN KEY ("supply_id") REFERENCES "public"."supplies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installations" ADD CONSTRAINT "installations_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_links" ADD CONSTRAINT "meter_links_supply_id_supplies_id_fk" FOREIGN KEY ("supply_id") REFERENCES "public"."supplies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_terms" ADD CONSTRAINT "plan_terms_supply_id_supplies_id_fk" FOREIGN KEY ("supply_id") REFERENCES "public"."supplies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ledger_entries_of_supply" ON "ledger_entries" USING btree ("supply_id","at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "installations_one_place_for_a_device" ON "installations" USING btree ("device_id") WHERE "installations"."ended_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "installations_one_device_for_a_supply" ON "installations" USING btree ("supply_id") WHERE ended_by is distinct from 'Replacement';--> statement-breakpoint
CREATE UNIQUE INDEX "supplies_one_open_for_a_number" ON "supplies" USING btree ("consumer_number") WHERE "supplies"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "supplies_statement_due_at_index" ON "supplies" USING btree ("statement_due_at");--> statement-breakpoint
CREATE UNIQUE INDEX "credit_tokens_one_for_each_payment" ON "credit_tokens" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "credit_tokens_of_supply" ON "credit_tokens" USING btree ("supply_id","tid");--> statement-breakpoint
CREATE INDEX "credit_tokens_undelivered" ON "credit_tokens" USING btree ("device_id","tid") WHERE "credit_tokens"."delivered_at" is null;--> statement-breakpoint
CREATE VIEW "public"."meters" AS (
  select supplies.id, consumer_number, customer_name, mobile, address, language,
    supplies.opened_at, closed_at, device_id, serial,
    coalesce(end_balance, balance) as balance,
    coalesce(end_credit_total, credit_total) as credit_total,
    coalesce(ended_at, last_reading_at) as last_reading_at,
    ended_at is null and valve_open as valve_open,
    ended_at is null and tamper as tamper,
    case when ended_at is null then report_counter else 0 end as report_counter,
    case when ended_at is null then last_heard_at end as last_heard_at,
    case when ended_at is null then last_sync_at end as last_sync_at
  from supplies
  join installations on supply_id = supplies.id and ended_by is distinct from 'Replacement'
  join devices on devices.id = device_id);--> statement-breakpoint
-- Its jobs only prompted work that the sweeps find anyway.
DROP SCHEMA IF EXISTS graphile_worker CASCADE;
