CREATE TYPE "public"."payment_status" AS ENUM('Created', 'Pending', 'Success', 'Failed', 'Cancelled', 'Refunded');--> statement-breakpoint
CREATE TYPE "public"."reading_verdict" AS ENUM('Counted', 'First', 'Step', 'Fall', 'Jump', 'Contradicted', 'Conflict');--> statement-breakpoint
CREATE TYPE "public"."token_state" AS ENUM('Issued', 'DeliveredRemote', 'DeliveredBle', 'Failed');--> statement-breakpoint
CREATE TABLE "complaint_entries" (
	"complaint_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"by" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"note" text,
	"request_id" uuid,
	CONSTRAINT "complaint_entries_complaint_id_position_pk" PRIMARY KEY("complaint_id","position")
);
--> statement-breakpoint
CREATE TABLE "complaint_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploaded_by" uuid,
	"expires_at" timestamp (3) with time zone,
	"complaint_id" uuid,
	"position" smallint,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "complaint_photos_in_order" UNIQUE("complaint_id","position"),
	CONSTRAINT "complaint_photos_one_owner" CHECK ((uploaded_by is null) <> (complaint_id is null))
);
--> statement-breakpoint
CREATE TABLE "complaints" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "complaints_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 100001 CACHE 1),
	"user_id" uuid,
	"request_id" uuid NOT NULL,
	"meter_id" uuid NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"payment_reference" text,
	"follow_up_of" uuid,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"answer_by" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"reopened_at" timestamp (3) with time zone,
	"entry_count" integer DEFAULT 1 NOT NULL,
	"last_news_entry" integer DEFAULT 0 NOT NULL,
	"last_seen_entry" integer DEFAULT 0 NOT NULL,
	"stage" smallint GENERATED ALWAYS AS (case status when 'Closed' then 2 when 'Resolved' then 1 else 0 end) STORED NOT NULL,
	"can_wait" boolean GENERATED ALWAYS AS (category <> 'Leak') STORED NOT NULL,
	CONSTRAINT "complaints_number_unique" UNIQUE("number"),
	CONSTRAINT "complaints_followUpOf_unique" UNIQUE("follow_up_of"),
	CONSTRAINT "complaints_one_for_a_request" UNIQUE("user_id","request_id"),
	CONSTRAINT "complaints_resolved_when_answered" CHECK ((status in ('Resolved', 'Closed')) = (resolved_at is not null))
);
--> statement-breakpoint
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
CREATE TABLE "discrepancies" (
	"gateway_ref" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"reference" text,
	"gateway_status" text NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"noticed_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"resolution" text
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"gateway_ref" text NOT NULL,
	"meter_id" uuid NOT NULL,
	"user_id" uuid,
	"guest" boolean NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"tid" integer NOT NULL,
	"credit_total_before" bigint NOT NULL,
	"status" "payment_status" NOT NULL,
	"checkout_url" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"ask_at" timestamp (3) with time zone,
	"prompted_at" timestamp (3) with time zone,
	CONSTRAINT "payments_requestId_unique" UNIQUE("request_id"),
	CONSTRAINT "payments_reference_unique" UNIQUE("reference"),
	CONSTRAINT "payments_gatewayRef_unique" UNIQUE("gateway_ref"),
	CONSTRAINT "payments_one_for_each_tid" UNIQUE("meter_id","tid"),
	CONSTRAINT "payments_as_paid" UNIQUE("id","meter_id","tid","paid_at"),
	CONSTRAINT "payments_amount" CHECK ("payments"."amount" > 0),
	CONSTRAINT "payments_guest_has_no_user" CHECK (not "payments"."guest" or "payments"."user_id" is null),
	CONSTRAINT "payments_paid_stays_paid" CHECK (("payments"."paid_at" is not null) = ("payments"."status" in ('Success', 'Refunded'))),
	CONSTRAINT "payments_open_is_watched" CHECK ("payments"."status" not in ('Created', 'Pending') or "payments"."ask_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"payment_id" uuid PRIMARY KEY NOT NULL,
	"attempt" integer NOT NULL,
	"state" text NOT NULL,
	"note" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ask_at" timestamp (3) with time zone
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
CREATE TABLE "daily_usage" (
	"meter_id" uuid NOT NULL,
	"date" date NOT NULL,
	"litres" bigint NOT NULL,
	"cost" bigint NOT NULL,
	"history_litres" bigint DEFAULT 0 NOT NULL,
	"history_cost" bigint DEFAULT 0 NOT NULL,
	"readings" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "daily_usage_meter_id_date_pk" PRIMARY KEY("meter_id","date")
);
--> statement-breakpoint
CREATE TABLE "future_readings" (
	"at" timestamp (3) with time zone NOT NULL,
	"meter_id" uuid NOT NULL,
	"rank" bigint NOT NULL,
	"litres" bigint NOT NULL,
	CONSTRAINT "future_readings_at_meter_id_rank_pk" PRIMARY KEY("at","meter_id","rank")
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"meter_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"rank" bigint NOT NULL,
	"litres" bigint NOT NULL,
	"used_litres" bigint,
	"cost" bigint,
	"balance" bigint,
	"credit_total" bigint,
	"adjustment" bigint,
	"verdict" "reading_verdict" NOT NULL,
	"is_history" boolean DEFAULT false NOT NULL,
	"tag" "bytea",
	CONSTRAINT "readings_meter_id_at_rank_pk" PRIMARY KEY("meter_id","at","rank")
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
	"opening_litres" bigint,
	"opening_credit_total" bigint NOT NULL,
	"balance" bigint NOT NULL,
	"valve_open" boolean NOT NULL,
	"tamper" boolean DEFAULT false NOT NULL,
	"credit_total" bigint NOT NULL,
	"report_counter" bigint DEFAULT 0 NOT NULL,
	"last_reading_at" timestamp (3) with time zone NOT NULL,
	"last_heard_at" timestamp (3) with time zone,
	"last_sync_at" timestamp (3) with time zone,
	"reported_at" timestamp (3) with time zone,
	"litres" bigint,
	"settled_rank" bigint,
	"gas_litres_total" bigint DEFAULT 0 NOT NULL,
	"gas_cost_total" bigint DEFAULT 0 NOT NULL,
	"statement_due_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "meters_serial_unique" UNIQUE("serial"),
	CONSTRAINT "meters_consumerNumber_unique" UNIQUE("consumer_number")
);
--> statement-breakpoint
CREATE TABLE "counter_clashes" (
	"meter_id" uuid NOT NULL,
	"counter" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"message" "bytea" NOT NULL,
	CONSTRAINT "counter_clashes_meter_id_counter_pk" PRIMARY KEY("meter_id","counter")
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
CREATE TABLE "statements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"meter_id" uuid NOT NULL,
	"month" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"customer_name" text NOT NULL,
	"plan_name" text NOT NULL,
	"opening_litres" bigint,
	"closing_litres" bigint,
	"late_litres" bigint NOT NULL,
	"last_reading_at" timestamp (3) with time zone NOT NULL,
	"daily_litres" jsonb NOT NULL,
	"gas_lines" jsonb NOT NULL,
	"opening_balance" bigint NOT NULL,
	"credit" bigint NOT NULL,
	"late_credit" bigint NOT NULL,
	"gas_charge" bigint NOT NULL,
	"late_gas_charge" bigint NOT NULL,
	"fixed_charge" bigint NOT NULL,
	"adjustment" bigint NOT NULL,
	"closing_balance" bigint NOT NULL,
	"credit_total" bigint NOT NULL,
	"gas_litres_total" bigint NOT NULL,
	"gas_cost_total" bigint NOT NULL,
	CONSTRAINT "statements_meterId_month_unique" UNIQUE("meter_id","month"),
	CONSTRAINT "statements_add_up" CHECK ("statements"."opening_balance" + "statements"."credit" + "statements"."late_credit" - "statements"."gas_charge" - "statements"."late_gas_charge" - "statements"."fixed_charge" + "statements"."adjustment" = "statements"."closing_balance")
);
--> statement-breakpoint
CREATE TABLE "credit_accounts" (
	"meter_id" uuid PRIMARY KEY NOT NULL,
	"issued" bigint NOT NULL,
	"unrecorded" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credit_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"meter_id" uuid NOT NULL,
	"tid" integer NOT NULL,
	"token" text NOT NULL,
	"credited" bigint NOT NULL,
	"state" "token_state" NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	"balance_after" bigint,
	"failure" text,
	"send_at" timestamp (3) with time zone NOT NULL,
	"text_at" timestamp (3) with time zone,
	CONSTRAINT "credit_tokens_one_for_each_payment" UNIQUE("payment_id"),
	CONSTRAINT "credit_tokens_digits" CHECK ("credit_tokens"."token" ~ '^[0-9]{20}$'),
	CONSTRAINT "credit_tokens_delivery" CHECK (("credit_tokens"."delivered_at" is null) = ("credit_tokens"."state" in ('Issued', 'Failed')))
);
--> statement-breakpoint
ALTER TABLE "complaint_entries" ADD CONSTRAINT "complaint_entries_complaint_id_complaints_id_fk" FOREIGN KEY ("complaint_id") REFERENCES "public"."complaints"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaint_photos" ADD CONSTRAINT "complaint_photos_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaint_photos" ADD CONSTRAINT "complaint_photos_complaint_id_complaints_id_fk" FOREIGN KEY ("complaint_id") REFERENCES "public"."complaints"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_meter_id_meters_id_fk" FOREIGN KEY ("meter_id") REFERENCES "public"."meters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_follow_up_of_complaints_id_fk" FOREIGN KEY ("follow_up_of") REFERENCES "public"."complaints"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_links" ADD CONSTRAINT "meter_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_links" ADD CONSTRAINT "meter_links_meter_id_meters_id_fk" FOREIGN KEY ("meter_id") REFERENCES "public"."meters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_link_fk" FOREIGN KEY ("user_id","meter_id") REFERENCES "public"."meter_links"("user_id","meter_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_meter_id_meters_id_fk" FOREIGN KEY ("meter_id") REFERENCES "public"."meters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_rates" ADD CONSTRAINT "plan_rates_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meters" ADD CONSTRAINT "meters_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counter_clashes" ADD CONSTRAINT "counter_clashes_meter_id_meters_id_fk" FOREIGN KEY ("meter_id") REFERENCES "public"."meters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statements" ADD CONSTRAINT "statements_meter_id_meters_id_fk" FOREIGN KEY ("meter_id") REFERENCES "public"."meters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_tokens" ADD CONSTRAINT "credit_tokens_only_for_paid" FOREIGN KEY ("payment_id","meter_id","tid","issued_at") REFERENCES "public"."payments"("id","meter_id","tid","paid_at") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "complaint_entries_one_reopening" ON "complaint_entries" USING btree ("complaint_id") WHERE kind = 'Change' and status = 'Reopened';--> statement-breakpoint
CREATE INDEX "complaint_photos_of_uploader" ON "complaint_photos" USING btree ("uploaded_by");--> statement-breakpoint
CREATE INDEX "complaint_photos_to_expire" ON "complaint_photos" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "complaints_of_author" ON "complaints" USING btree ("user_id","stage",(-number));--> statement-breakpoint
CREATE INDEX "complaints_queue" ON "complaints" USING btree ("stage","can_wait","answer_by","number");--> statement-breakpoint
CREATE INDEX "complaints_of_meter" ON "complaints" USING btree ("meter_id");--> statement-breakpoint
CREATE INDEX "complaints_to_close" ON "complaints" USING btree ("resolved_at") WHERE status = 'Resolved';--> statement-breakpoint
CREATE INDEX "meter_links_meter_id_index" ON "meter_links" USING btree ("meter_id");--> statement-breakpoint
CREATE INDEX "notices_at_index" ON "notices" USING btree ("at");--> statement-breakpoint
CREATE INDEX "notices_message_due_at_index" ON "notices" USING btree ("message_due_at") WHERE "notices"."message_due_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_ask_at_index" ON "payments" USING btree ("ask_at") WHERE "payments"."ask_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_user_id_index" ON "payments" USING btree ("user_id") WHERE "payments"."user_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "readings_counter" ON "readings" USING btree ("meter_id","rank") WHERE rank < 4294967296;--> statement-breakpoint
CREATE INDEX "readings_set_aside" ON "readings" USING btree ("at","meter_id","rank") WHERE verdict > 'Step';--> statement-breakpoint
CREATE INDEX "readings_steps" ON "readings" USING btree ("at","meter_id","rank") WHERE verdict = 'Step';--> statement-breakpoint
CREATE INDEX "readings_adjustments" ON "readings" USING btree ("at","meter_id","rank") WHERE abs(adjustment) > 100000;--> statement-breakpoint
CREATE INDEX "meters_statement_due_at_index" ON "meters" USING btree ("statement_due_at");--> statement-breakpoint
CREATE INDEX "counter_clashes_at_meter_id_counter_index" ON "counter_clashes" USING btree ("at","meter_id","counter");--> statement-breakpoint
CREATE INDEX "one_time_codes_subject_index" ON "one_time_codes" USING btree ("subject");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "credit_tokens_by_meter" ON "credit_tokens" USING btree ("meter_id","tid");--> statement-breakpoint
CREATE INDEX "credit_tokens_undelivered" ON "credit_tokens" USING btree ("meter_id","tid") WHERE "credit_tokens"."delivered_at" is null;