CREATE TABLE "action_outcomes" (
	"action_id" bigint PRIMARY KEY NOT NULL,
	"status" smallint NOT NULL,
	"refusal" text,
	"record" text
);
--> statement-breakpoint
CREATE TABLE "actions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"actor" text NOT NULL,
	"what" text NOT NULL,
	"call" text NOT NULL,
	"subject" text,
	"why" text,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "staff_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "action_outcomes" ADD CONSTRAINT "action_outcomes_action_id_actions_id_fk" FOREIGN KEY ("action_id") REFERENCES "public"."actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "actions_by_actor" ON "actions" USING btree ("actor","id");--> statement-breakpoint
CREATE INDEX "actions_on_subject" ON "actions" USING btree ("subject","id");--> statement-breakpoint
CREATE FUNCTION refuse_action_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'A logged action is never changed or deleted';
END $$;--> statement-breakpoint
CREATE TRIGGER actions_never_change BEFORE UPDATE OR DELETE OR TRUNCATE ON actions
	FOR EACH STATEMENT EXECUTE FUNCTION refuse_action_change();--> statement-breakpoint
CREATE TRIGGER action_outcomes_never_change BEFORE UPDATE OR DELETE OR TRUNCATE ON action_outcomes
	FOR EACH STATEMENT EXECUTE FUNCTION refuse_action_change();
