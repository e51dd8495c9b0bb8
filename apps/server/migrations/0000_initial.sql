CREATE TABLE "try_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"tries" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "meter_links" (
	"user_id" uuid NOT NULL,
	"meter_id" uuid NOT NULL,
	"nickname" text,
	"linked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "meter_links_user_id_meter_id_pk" PRIMARY KEY("user_id","meter_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notices_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"meter_id" uuid,
	"once_key" text NOT NULL,
	"content" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"seen_at" timestamp (3) with time zone,
	"message_due_at" timestamp (3) with time zone,
	CONSTRAINT "notices_userId_onceKey_unique" UNIQUE("user_id","once_key")
);
--> statement-breakpoint
CREATE TABLE "plan_rates" (
	"plan_id" text NOT NULL,
	"valid_from" date NOT NULL,
	"rate" integer NOT NULL,
	"fixed_monthly" bigint NOT NULL,
	CONSTRAINT "plan_rates_plan_id_valid_from_pk" PRIMARY KEY("plan_id","valid_from"),
	CONSTRAINT "plan_rates_prices" CHECK ("plan_rates"."rate" > 0 and "plan_rates"."fixed_monthly" >= 0)
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"benefits" text[] NOT NULL,
	"low_balance_default" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "meters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text NOT NULL,
	"consumer_number" text NOT NULL,
	"customer_name" text NOT NULL,
	"mobile" text NOT NULL,
	"plan_id" text NOT NULL,
	"sealed_decoder_key" "bytea" NOT NULL,
	"sealed_receipt_key" "bytea" NOT NULL,
	"last_tid" integer NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"opening_balance" bigint NOT NULL,
	"opening_litres" bigint NOT NULL,
	"opening_credit_total" bigint NOT NULL,
	"balance" bigint NOT NULL,
	"valve_open" boolean NOT NULL,
	"tamper" boolean DEFAULT false NOT NULL,
	"credit_total" bigint NOT NULL,
	"report_counter" bigint DEFAULT 0 NOT NULL,
	"last_reading_at" timestamp (3) with time zone NOT NULL,
	"last_heard_at" timestamp (3) with time zone,
	"last_sync_at" timestamp (3) with time zone,
	CONSTRAINT "meters_serial_unique" UNIQUE("serial"),
	CONSTRAINT "meters_consumerNumber_unique" UNIQUE("consumer_number")
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"subject" "bytea" NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"email" text,
	"name" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"notify_on" boolean DEFAULT true NOT NULL,
	"low_balance_threshold" bigint,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "meter_links" ADD CONSTRAINT "meter_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_links" ADD CONSTRAINT "meter_links_meter_id_meters_id_fk" FOREIGN KEY ("meter_id") REFERENCES "public"."meters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_link_fk" FOREIGN KEY ("user_id","meter_id") REFERENCES "public"."meter_links"("user_id","meter_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_rates" ADD CONSTRAINT "plan_rates_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meters" ADD CONSTRAINT "meters_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "meter_links_meter_id_index" ON "meter_links" USING btree ("meter_id");--> statement-breakpoint
CREATE INDEX "notices_at_index" ON "notices" USING btree ("at");--> statement-breakpoint
CREATE INDEX "notices_message_due_at_index" ON "notices" USING btree ("message_due_at") WHERE "notices"."message_due_at" is not null;--> statement-breakpoint
CREATE INDEX "one_time_codes_subject_index" ON "one_time_codes" USING btree ("subject");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");