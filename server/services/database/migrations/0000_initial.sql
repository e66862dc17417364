CREATE TABLE "email_codes" (
	"address_hash" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "email_codes_pk" PRIMARY KEY("address_hash","purpose")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"language" text NOT NULL,
	"uscis_alerts" boolean DEFAULT true NOT NULL,
	"plus_until" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"push_token" text,
	CONSTRAINT "sessions_refresh_token_hash_unique" UNIQUE("refresh_token_hash"),
	CONSTRAINT "sessions_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint NOT NULL,
	"slug" text NOT NULL,
	"language" text NOT NULL,
	"kind" text NOT NULL,
	"topic" text NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"body_markdown" text NOT NULL,
	"sources" text[] NOT NULL,
	"as_of" date NOT NULL,
	"search_text" text NOT NULL,
	"published_at" timestamp with time zone,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "articles_revision_unique" UNIQUE("revision"),
	CONSTRAINT "articles_one_per_language" UNIQUE("slug","language")
);
--> statement-breakpoint
CREATE TABLE "loaded_articles" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consultation_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "consultation_requests_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"language" text NOT NULL,
	"case_type" text NOT NULL,
	"message" text NOT NULL,
	"consent" boolean NOT NULL,
	"contact_name" text NOT NULL,
	"consented_at" timestamp with time zone DEFAULT now() NOT NULL,
	"status" text DEFAULT 'new' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"announce_at" timestamp with time zone DEFAULT now(),
	CONSTRAINT "consultation_requests_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "editor_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "grant_rates" (
	"import_id" integer NOT NULL,
	"line" integer NOT NULL,
	"judge" text NOT NULL,
	"court" text NOT NULL,
	"country" text NOT NULL,
	"fiscal_year" smallint NOT NULL,
	"decisions" integer NOT NULL,
	"grants" integer NOT NULL,
	CONSTRAINT "grant_rates_pk" PRIMARY KEY("import_id","line")
);
--> statement-breakpoint
CREATE TABLE "rate_imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "rate_imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"through" date NOT NULL,
	"first_year" smallint NOT NULL,
	"last_year" smallint NOT NULL,
	"names" jsonb NOT NULL,
	"report" jsonb NOT NULL,
	"published_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_schedule" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_versions" (
	"version" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "customer_erasures" (
	"customer_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscribers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"ends_at" timestamp with time zone,
	"answered_at" timestamp with time zone,
	"due_at" timestamp with time zone,
	"prompts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"held_until" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uscis_cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "uscis_cases_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"label" text NOT NULL,
	"receipt_number" text NOT NULL,
	"alerts_on" boolean DEFAULT true NOT NULL,
	"check_state" text DEFAULT 'pending' NOT NULL,
	"quiet_until" timestamp with time zone,
	"form_type" text,
	"status_title" text,
	"status_title_es" text,
	"status_body" text,
	"status_body_es" text,
	"status_date" date,
	"action" text,
	"history" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"status_changed_at" timestamp with time zone,
	"last_checked_at" timestamp with time zone,
	"unseen_event_id" uuid,
	"alert_event_id" uuid,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "uscis_cases_receipt_user" UNIQUE("receipt_number","user_id")
);
--> statement-breakpoint
CREATE TABLE "uscis_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uscis_case_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "uscis_events_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"title" text NOT NULL,
	"title_es" text,
	"body" text NOT NULL,
	"body_es" text,
	"status_date" date,
	"seen_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uscis_quota" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"day" date NOT NULL,
	"calls" integer NOT NULL,
	"last_slot" timestamp with time zone NOT NULL,
	"paused_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "uscis_receipts" (
	"receipt_number" text PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone DEFAULT now() NOT NULL,
	"held_until" timestamp with time zone DEFAULT now() NOT NULL,
	"claim_id" uuid,
	"failures" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uscis_usage" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"calls" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consultation_requests" ADD CONSTRAINT "consultation_requests_user_id_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscribers" ADD CONSTRAINT "subscribers_user_id_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD CONSTRAINT "push_outbox_event_id_uscis_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."uscis_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_outbox" ADD CONSTRAINT "push_outbox_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uscis_cases" ADD CONSTRAINT "uscis_cases_user_id_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uscis_cases" ADD CONSTRAINT "uscis_cases_receipt_number_uscis_receipts_receipt_number_fk" FOREIGN KEY ("receipt_number") REFERENCES "public"."uscis_receipts"("receipt_number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uscis_events" ADD CONSTRAINT "uscis_events_uscis_case_id_uscis_cases_id_fk" FOREIGN KEY ("uscis_case_id") REFERENCES "public"."uscis_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uscis_usage" ADD CONSTRAINT "uscis_usage_user_id_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "consultation_requests_user" ON "consultation_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "consultation_requests_status" ON "consultation_requests" USING btree ("status","number");--> statement-breakpoint
CREATE INDEX "consultation_requests_unannounced" ON "consultation_requests" USING btree ("announce_at") WHERE "consultation_requests"."announce_at" is not null;--> statement-breakpoint
CREATE INDEX "subscribers_due" ON "subscribers" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "subscribers_end" ON "subscribers" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "push_outbox_due" ON "push_outbox" USING btree ("held_until");--> statement-breakpoint
CREATE INDEX "push_outbox_event" ON "push_outbox" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "push_outbox_session" ON "push_outbox" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "uscis_cases_user" ON "uscis_cases" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "uscis_events_case" ON "uscis_events" USING btree ("uscis_case_id","position");--> statement-breakpoint
CREATE INDEX "uscis_receipts_due" ON "uscis_receipts" USING btree ("due_at");