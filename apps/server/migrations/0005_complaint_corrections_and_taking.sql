ALTER TABLE "complaint_entries" ADD COLUMN "staff" text;--> statement-breakpoint
ALTER TABLE "complaint_entries" ADD COLUMN "before" jsonb;--> statement-breakpoint
ALTER TABLE "complaints" ADD COLUMN "corrected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "complaints" ADD COLUMN "taken_by" text;--> statement-breakpoint
ALTER TABLE "complaints" ADD COLUMN "taken_at" timestamp (3) with time zone;--> statement-breakpoint
-- A complaint now holds its latest words, and each revision the words that it replaced.
UPDATE complaint_entries SET before = jsonb_build_object('description', replaced.words)
FROM (
  SELECT complaint_id, position,
    lag(note, 1, description) OVER (PARTITION BY complaint_id ORDER BY position) AS words
  FROM complaint_entries JOIN complaints ON complaints.id = complaint_id
  WHERE kind = 'Revision' AND note IS NOT NULL
) AS replaced
WHERE (complaint_entries.complaint_id, complaint_entries.position) = (replaced.complaint_id, replaced.position);--> statement-breakpoint
UPDATE complaints SET description = latest.note, corrected_at = latest.at
FROM (
  SELECT DISTINCT ON (complaint_id) complaint_id, note, at FROM complaint_entries
  WHERE before IS NOT NULL ORDER BY complaint_id, position DESC
) AS latest
WHERE complaints.id = latest.complaint_id;--> statement-breakpoint
-- Until now staff could act only with the back-office key.
UPDATE complaint_entries SET staff = 'key' WHERE "by" = 'Supplier';--> statement-breakpoint
UPDATE complaints SET taken_by = 'key', taken_at = (
  SELECT max(at) FROM complaint_entries WHERE complaint_id = complaints.id AND kind = 'Change'
) WHERE status = 'InProgress';
