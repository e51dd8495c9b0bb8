CREATE TABLE "silent_devices" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "silent_devices" ADD CONSTRAINT "silent_devices_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "silent_devices_in_order" ON "silent_devices" USING btree ("since","device_id");--> statement-breakpoint
CREATE INDEX "complaints_by_time" ON "complaints" USING btree ("created_at","number");--> statement-breakpoint
CREATE INDEX "devices_tampered" ON "devices" USING btree ("serial") WHERE tamper;--> statement-breakpoint
CREATE INDEX "ledger_entries_paid_in_or_out" ON "ledger_entries" USING btree ("at","id") WHERE (from_place in ('Gateway', 'Cash', 'Goodwill', 'Refunded') or to_place in ('Gateway', 'Cash', 'Goodwill', 'Refunded'));--> statement-breakpoint
CREATE INDEX "supplies_of_number" ON "supplies" USING btree ("consumer_number","id");--> statement-breakpoint
CREATE INDEX "supplies_by_whole_name" ON "supplies" USING btree ((btrim(regexp_replace(lower(regexp_replace(normalize(customer_name, NFKD), '[\u0300-\u036f\u0027\u2019\u200b-\u200f]', '', 'g')), '[\s.,/()-]+', ' ', 'g')) collate "C"));--> statement-breakpoint
CREATE INDEX "supplies_by_second_name" ON "supplies" USING btree ((substr((btrim(regexp_replace(lower(regexp_replace(normalize(customer_name, NFKD), '[\u0300-\u036f\u0027\u2019\u200b-\u200f]', '', 'g')), '[\s.,/()-]+', ' ', 'g')) collate "C"), strpos((btrim(regexp_replace(lower(regexp_replace(normalize(customer_name, NFKD), '[\u0300-\u036f\u0027\u2019\u200b-\u200f]', '', 'g')), '[\s.,/()-]+', ' ', 'g')) collate "C"), ' ') + 1)));--> statement-breakpoint
CREATE INDEX "supplies_by_last_name" ON "supplies" USING btree ((regexp_replace((btrim(regexp_replace(lower(regexp_replace(normalize(customer_name, NFKD), '[\u0300-\u036f\u0027\u2019\u200b-\u200f]', '', 'g')), '[\s.,/()-]+', ' ', 'g')) collate "C"), '^(.*) (.*)$', '\2 \1')));