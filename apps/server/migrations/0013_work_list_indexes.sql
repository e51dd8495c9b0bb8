CREATE INDEX "discrepancies_open" ON "discrepancies" USING btree ("gateway_ref") WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "supplies_of_mobile" ON "supplies" USING btree ("mobile");--> statement-breakpoint
CREATE INDEX "credit_tokens_longest_waiting" ON "credit_tokens" USING btree ("state","paid_at","reference") WHERE delivered_at is null and withdrawn_to is null;