CREATE TABLE "done_acts" (
	"request_id" uuid PRIMARY KEY NOT NULL,
	"digest" text NOT NULL,
	"reply" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stock" (
	"serial" text PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL
);
--> statement-breakpoint
DROP VIEW "public"."meters";--> statement-breakpoint
ALTER TABLE "ledger_totals" ADD COLUMN "owed" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "report_notes" ADD COLUMN "knows_only_tokens" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "installations" ADD COLUMN "is_start_unconfirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "stock" ADD CONSTRAINT "stock_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ledger_totals_owed" ON "ledger_totals" USING btree ("supply_id") WHERE owed <> 0;--> statement-breakpoint
CREATE INDEX "installations_unconfirmed" ON "installations" USING btree ("id") WHERE is_start_unconfirmed;--> statement-breakpoint
CREATE VIEW "public"."meters" AS (
  select supplies.id, consumer_number, customer_name, mobile, address, language,
    supplies.opened_at, closed_at, device_id, serial,
    case when ended_at is not null then end_balance
      when (started_at > devices.opened_at
  and last_reading_at <= started_at and credit_total <= start_credit_total) then start_balance
      when started_at > devices.opened_at then balance + coalesce((
  select given - taken - (held_given - held_taken)
  from device_settings where device_settings.device_id = devices.id), 0)
      else balance end as balance,
    coalesce(end_credit_total, credit_total) as credit_total,
    coalesce(ended_at, greatest(last_reading_at, started_at)) as last_reading_at,
    ended_at is null and valve_open and not (started_at > devices.opened_at
  and last_reading_at <= started_at and credit_total <= start_credit_total) as valve_open,
    ended_at is null and tamper as tamper,
    case when ended_at is null then report_counter else 0 end as report_counter,
    case when ended_at is null then last_heard_at end as last_heard_at,
    case when ended_at is null and last_sync_at >= date_trunc('second', started_at)
      then last_sync_at end as last_sync_at
  from supplies
  join installations on supply_id = supplies.id and ended_by is distinct from 'Replacement'
  join devices on devices.id = device_id);