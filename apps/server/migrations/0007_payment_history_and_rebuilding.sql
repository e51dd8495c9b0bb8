CREATE TABLE "gateway_list" (
	"is_the_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"read_to" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settlement_rows" (
	"settlement_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"reference" text NOT NULL,
	"amount" bigint NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "settlement_rows_settlement_id_position_pk" PRIMARY KEY("settlement_id","position")
);
--> statement-breakpoint
ALTER TABLE "payments" DROP CONSTRAINT "payments_one_for_each_tid";--> statement-breakpoint
ALTER TABLE "payments" DROP CONSTRAINT "payments_paid_has_tid";--> statement-breakpoint
DROP INDEX "credit_tokens_one_for_each_payment";--> statement-breakpoint
ALTER TABLE "credit_tokens" ALTER COLUMN "payment_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "credit_tokens" ALTER COLUMN "paid_at" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "discrepancies" ADD COLUMN "serial" text;--> statement-breakpoint
ALTER TABLE "discrepancies" ADD COLUMN "refunding_by" text;--> statement-breakpoint
ALTER TABLE "discrepancies" ADD COLUMN "failed_refunds" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "method" text DEFAULT 'Gateway' NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "device_id" uuid;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "is_tid_late" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "attempted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "sequence" bigint NOT NULL GENERATED ALWAYS AS IDENTITY (sequence name "payments_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1);--> statement-breakpoint
ALTER TABLE "credit_tokens" ADD COLUMN "route" text;--> statement-breakpoint
CREATE INDEX "payments_history" ON "payments" USING btree ("supply_id","attempted","created_at","sequence");--> statement-breakpoint
CREATE INDEX "payments_reserved_tids" ON "payments" USING btree ("device_id","tid") WHERE "payments"."device_id" is not null;--> statement-breakpoint
CREATE INDEX "payments_by_time_paid" ON "payments" USING btree ("paid_at") WHERE "payments"."paid_at" is not null;--> statement-breakpoint
CREATE INDEX "credit_tokens_route_unknown" ON "credit_tokens" USING btree ("token") WHERE delivered_at is not null and route is null;--> statement-breakpoint
CREATE UNIQUE INDEX "credit_tokens_one_for_each_payment" ON "credit_tokens" USING btree ("payment_id") WHERE withdrawn_to is distinct from 'Transfer';--> statement-breakpoint
UPDATE payments SET attempted = true
WHERE paid_at IS NOT NULL OR status = 'Failed' OR gateway_ref IN (SELECT gateway_ref FROM discrepancies);--> statement-breakpoint
-- An unpaid payment keeps the TID that it reserved, on its supply's only device.
UPDATE payments SET device_id = installations.device_id FROM installations
WHERE installations.supply_id = payments.supply_id AND paid_at IS NULL AND tid IS NOT NULL;
