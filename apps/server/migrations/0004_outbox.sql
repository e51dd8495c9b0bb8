CREATE TABLE "outbox" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "outbox_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"key" text NOT NULL,
	"address" text,
	"user_id" uuid,
	"supply_id" uuid,
	"channel" text NOT NULL,
	"content" jsonb,
	"urgent" boolean NOT NULL,
	"repeat_every_ms" integer,
	"due_at" timestamp (3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"give_up_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"outcome" text
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "language" text;--> statement-breakpoint
CREATE UNIQUE INDEX "outbox_once_for_a_key" ON "outbox" USING btree ("key",coalesce(address, user_id::text, supply_id::text));--> statement-breakpoint
CREATE INDEX "outbox_due" ON "outbox" USING btree ("channel","urgent" DESC NULLS FIRST,"due_at","id") WHERE "outbox"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "outbox_unsent_of_supply" ON "outbox" USING btree ("supply_id") WHERE "outbox"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "outbox_ended" ON "outbox" USING btree ("ended_at") WHERE "outbox"."ended_at" is not null;