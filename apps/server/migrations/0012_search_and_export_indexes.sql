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
-- Only a UTF8 database can take accents off. An SQL_ASCII one sees a curly apostrophe as three bytes.
CREATE FUNCTION plain_name(written text) RETURNS text LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
BEGIN
  IF getdatabaseencoding() = 'UTF8' THEN
    written := regexp_replace(normalize(written, NFKD), '[\u0300-\u036f\u0027\u2019\u200b-\u200f]', '', 'g');
  ELSE
    written := regexp_replace(written, '\u0027|\u00e2\u0080[\u0099\u008b-\u008f]', '', 'g');
  END IF;
  RETURN btrim(regexp_replace(lower(written), '[\s.,/()-]+', ' ', 'g'));
END $$;--> statement-breakpoint
CREATE INDEX "supplies_by_whole_name" ON "supplies" USING btree ((plain_name(customer_name) collate "C"));--> statement-breakpoint
CREATE INDEX "supplies_by_second_name" ON "supplies" USING btree ((substr((plain_name(customer_name) collate "C"), strpos((plain_name(customer_name) collate "C"), ' ') + 1)));--> statement-breakpoint
CREATE INDEX "supplies_by_last_name" ON "supplies" USING btree ((regexp_replace((plain_name(customer_name) collate "C"), '^(.*) (.*)$', '\2 \1')));