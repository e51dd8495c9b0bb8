ALTER TABLE "payments" ALTER COLUMN "tid" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "credit_accounts" ADD COLUMN "removed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "credit_accounts" ADD COLUMN "final_credit_total" bigint;--> statement-breakpoint
ALTER TABLE "credit_accounts" ADD COLUMN "removal_note" text;--> statement-breakpoint
ALTER TABLE "credit_tokens" ADD COLUMN "closing_note" text;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_paid_has_tid" CHECK ("payments"."paid_at" is null or "payments"."tid" is not null);