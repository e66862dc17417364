CREATE TABLE "uscis_marks" (
	"uscis_case_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"unseen_event_id" uuid,
	"alert_event_id" uuid,
	CONSTRAINT "uscis_marks_pk" PRIMARY KEY("uscis_case_id","session_id")
);
--> statement-breakpoint
DROP INDEX "uscis_receipts_due";--> statement-breakpoint
ALTER TABLE "uscis_receipts" ALTER COLUMN "held_until" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "uscis_receipts" ALTER COLUMN "held_until" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "push_language" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "push_is_discreet" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "uscis_cases" ADD COLUMN "received_on" date;--> statement-breakpoint
ALTER TABLE "uscis_cases" ADD COLUMN "was_asked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "uscis_cases" ADD COLUMN "refused_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "uscis_quota" ADD COLUMN "paced_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "uscis_quota" ADD COLUMN "failures" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "uscis_quota" ADD COLUMN "pauses" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "uscis_receipts" ADD COLUMN "lane" text DEFAULT 'open' NOT NULL;--> statement-breakpoint
ALTER TABLE "uscis_marks" ADD CONSTRAINT "uscis_marks_uscis_case_id_uscis_cases_id_fk" FOREIGN KEY ("uscis_case_id") REFERENCES "public"."uscis_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uscis_marks" ADD CONSTRAINT "uscis_marks_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "uscis_marks_session" ON "uscis_marks" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "uscis_receipts_lanes" ON "uscis_receipts" USING btree ("lane","due_at") WHERE "uscis_receipts"."held_until" is null;--> statement-breakpoint
CREATE INDEX "uscis_receipts_held" ON "uscis_receipts" USING btree ("held_until") WHERE "uscis_receipts"."held_until" is not null;--> statement-breakpoint
-- The job moves finished receipts to the last lane as it meets them, with no call.
UPDATE "uscis_receipts" SET "lane" = 'first'
WHERE "receipt_number" IN (SELECT "receipt_number" FROM "uscis_cases" WHERE "check_state" = 'pending');--> statement-breakpoint
UPDATE "uscis_cases" SET "refused_at" = now() WHERE "check_state" IN ('notFound', 'refused');--> statement-breakpoint
-- Each check leaves dead entries at the head of a lane, which every claim would walk until the next vacuum.
ALTER TABLE "uscis_receipts" SET (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000, vacuum_index_cleanup = on);
