CREATE TABLE "warnings" (
	"message_key" text PRIMARY KEY NOT NULL,
	"supply_id" uuid NOT NULL,
	"user_id" uuid,
	"level" text NOT NULL,
	"heard_before" text NOT NULL,
	"shown_before" text NOT NULL,
	"warned_of" text,
	CONSTRAINT "warnings_supplyId_userId_unique" UNIQUE("supply_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "supply_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "supply_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"supply_id" uuid NOT NULL,
	"rose_to" bigint
);
--> statement-breakpoint
DROP INDEX "notices_message_due_at_index";--> statement-breakpoint
ALTER TABLE "outbox" ADD COLUMN "is_leaving" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "unseen_by" "bytea"[];--> statement-breakpoint
ALTER TABLE "warnings" ADD CONSTRAINT "warnings_link_fk" FOREIGN KEY ("user_id","supply_id") REFERENCES "public"."meter_links"("user_id","supply_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "supply_changes_supply_id_index" ON "supply_changes" USING btree ("supply_id");--> statement-breakpoint
CREATE FUNCTION note_supply() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO supply_changes (supply_id) VALUES (coalesce(NEW.supply_id, OLD.supply_id));
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE FUNCTION note_supply_of_device() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO supply_changes (supply_id)
  SELECT supply_id FROM installations WHERE device_id = NEW.id AND ended_at IS NULL;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE FUNCTION note_supplies_of_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO supply_changes (supply_id) SELECT supply_id FROM meter_links WHERE user_id = NEW.id;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER note_credit AFTER INSERT ON ledger_entries
  FOR EACH ROW EXECUTE FUNCTION note_supply();--> statement-breakpoint
CREATE TRIGGER note_refusal AFTER UPDATE OF state ON credit_tokens
  FOR EACH ROW WHEN (NEW.state = 'Failed') EXECUTE FUNCTION note_supply();--> statement-breakpoint
CREATE TRIGGER note_ending AFTER UPDATE OF ended_at ON installations
  FOR EACH ROW EXECUTE FUNCTION note_supply();--> statement-breakpoint
CREATE TRIGGER note_link AFTER INSERT OR DELETE ON meter_links
  FOR EACH ROW EXECUTE FUNCTION note_supply();--> statement-breakpoint
CREATE TRIGGER note_condition AFTER UPDATE OF credit_total, tamper, removed_at, last_heard_at ON devices
  FOR EACH ROW WHEN (NEW.credit_total <> OLD.credit_total OR NEW.tamper <> OLD.tamper
    OR coalesce(NEW.removed_at, OLD.removed_at) IS NOT NULL)
  EXECUTE FUNCTION note_supply_of_device();--> statement-breakpoint
CREATE TRIGGER note_settings AFTER UPDATE OF low_balance_threshold, notify_on ON users
  FOR EACH ROW EXECUTE FUNCTION note_supplies_of_user();--> statement-breakpoint

-- Warnings already given are not given again. One whose SMS had yet to leave is worked out afresh.
INSERT INTO supply_changes (supply_id)
SELECT DISTINCT supply_id FROM notices WHERE content->>'kind' = 'LowBalance';--> statement-breakpoint
DELETE FROM notices USING notices AS newer
WHERE notices.content->>'kind' = 'LowBalance' AND newer.content->>'kind' = 'LowBalance'
  AND newer.user_id = notices.user_id AND newer.supply_id = notices.supply_id
  AND newer.position > notices.position;--> statement-breakpoint
UPDATE notices SET once_key = 'level:' || supply_id,
  content = content || '{"nextStep": "PaySoon", "leastToPay": null, "daysLeft": null}'
WHERE content->>'kind' = 'LowBalance';--> statement-breakpoint
-- A household whose gas is off knows it. Notices were kept for 30 days, so an older
-- link with none is taken to have been warned.
WITH supply AS (
  SELECT meters.id, meters.mobile, meters.balance, meters.last_reading_at,
    meters.balance <= 0 OR meters.tamper
      OR coalesce(devices.removed_at > coalesce(devices.last_heard_at, '-infinity'), false) AS is_off
  FROM meters JOIN devices ON devices.id = meters.device_id
), account AS (
  SELECT supply.id, users.id AS user_id, is_off, users.phone = supply.mobile AS is_holder
  FROM supply
  JOIN meter_links ON meter_links.supply_id = supply.id
  JOIN users ON users.id = meter_links.user_id
  LEFT JOIN notices ON notices.user_id = users.id AND notices.once_key = 'level:' || supply.id
  WHERE notices.message_due_at IS NULL AND (is_off OR (
    (notices.id IS NOT NULL OR linked_at < supply.last_reading_at - interval '30 days')
    AND supply.balance < coalesce(users.low_balance_threshold, (
      SELECT low_balance_default FROM plan_terms JOIN plans ON plans.id = plan_id
      WHERE plan_terms.supply_id = supply.id ORDER BY valid_from DESC LIMIT 1))))
)
INSERT INTO warnings (message_key, supply_id, user_id, level, heard_before, shown_before)
SELECT 'level:' || gen_random_uuid(), id, user_id, CASE WHEN is_off THEN 'Off' ELSE 'Low' END, 'Fine', 'Fine'
FROM (
  SELECT id, user_id, is_off FROM account
  UNION SELECT id, NULL, is_off FROM account WHERE is_holder
  UNION SELECT id, NULL, is_off FROM supply WHERE is_off
) AS told;--> statement-breakpoint
ALTER TABLE "notices" DROP COLUMN "message_due_at";