-- Codes that were counted and never mailed had no hash.
UPDATE "email_codes" SET "code_hash" = gen_random_uuid()::text WHERE "code_hash" = '';--> statement-breakpoint
ALTER TABLE "email_codes" DROP CONSTRAINT "email_codes_pk";--> statement-breakpoint
ALTER TABLE "email_codes" ADD PRIMARY KEY ("code_hash");--> statement-breakpoint
ALTER TABLE "email_codes" ALTER COLUMN "address_hash" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "email_codes" ADD COLUMN "is_long" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "email_codes" ADD COLUMN "used_at" timestamp with time zone;--> statement-breakpoint
CREATE INDEX "email_codes_address" ON "email_codes" USING btree ("address_hash");