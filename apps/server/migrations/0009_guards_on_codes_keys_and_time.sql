CREATE TABLE "recorded_time" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "master_keys" (
	"mark" "bytea" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "last_addresses" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"address_hash" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD COLUMN "caller_hash" "bytea";--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD COLUMN "used" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "one_time_codes" ADD COLUMN "turns" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "last_addresses" ADD CONSTRAINT "last_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;