CREATE TABLE "device_settings" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"number" bigint NOT NULL,
	"prices" jsonb NOT NULL,
	"given" bigint DEFAULT 0 NOT NULL,
	"taken" bigint DEFAULT 0 NOT NULL,
	"held_number" bigint DEFAULT 0 NOT NULL,
	"held_prices" jsonb NOT NULL,
	"held_given" bigint DEFAULT 0 NOT NULL,
	"held_taken" bigint DEFAULT 0 NOT NULL,
	"differs_from" date
);
--> statement-breakpoint
CREATE TABLE "held_settings" (
	"device_id" uuid NOT NULL,
	"rank" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"prices" jsonb NOT NULL,
	"adjustment_total" bigint NOT NULL,
	"before" jsonb NOT NULL,
	CONSTRAINT "held_settings_device_id_rank_pk" PRIMARY KEY("device_id","rank")
);
--> statement-breakpoint
CREATE TABLE "settings_round" (
	"is_only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"occasion" text NOT NULL,
	"after_device_id" uuid
);
--> statement-breakpoint
CREATE TABLE "report_notes" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"log_after" bigint,
	"clock_slow_by" bigint DEFAULT 0 NOT NULL,
	"last_lag" jsonb,
	"restarts" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "plan_rates" ADD COLUMN "set_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "plan_terms" ADD COLUMN "set_at" timestamp (3) with time zone DEFAULT now();--> statement-breakpoint
ALTER TABLE "device_settings" ADD CONSTRAINT "device_settings_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_settings" ADD CONSTRAINT "held_settings_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_notes" ADD CONSTRAINT "report_notes_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_settings_late" ON "device_settings" USING btree ("differs_from","device_id") WHERE differs_from is not null;--> statement-breakpoint
CREATE INDEX "device_settings_unknown" ON "device_settings" USING btree ("device_id") WHERE ((held_number >= number and differs_from is not null) or held_given > given or held_taken > taken);--> statement-breakpoint
CREATE INDEX "report_notes_drifting" ON "report_notes" USING btree ("device_id") WHERE clock_slow_by <> 0;