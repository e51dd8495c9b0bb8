CREATE INDEX "users_low_balance_threshold_index" ON "users" USING btree ("low_balance_threshold") WHERE "users"."low_balance_threshold" is not null;--> statement-breakpoint
-- Every reading rewrites a row in each. With room left on its page, that touches no index.
ALTER TABLE "meters" SET (fillfactor = 70);--> statement-breakpoint
ALTER TABLE "daily_usage" SET (fillfactor = 85);
