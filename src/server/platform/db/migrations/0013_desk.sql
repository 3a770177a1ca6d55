CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "staff_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "staff_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL CONSTRAINT "staff_tokens_staff_id_staff_id_fk" REFERENCES "staff"("id") ON DELETE cascade,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "staff_tokens_staff_id_index" ON "staff_tokens" ("staff_id");
--> statement-breakpoint
CREATE TABLE "desk_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
	"at" timestamp(3) with time zone NOT NULL,
	"staff_email" text NOT NULL,
	"what" jsonb NOT NULL,
	"worker_ref" text,
	"profile_id" uuid CONSTRAINT "desk_log_profile_id_profiles_id_fk" REFERENCES "profiles"("id") ON DELETE set null,
	"decided_id" uuid
);
--> statement-breakpoint
CREATE INDEX "desk_log_worker_ref_index" ON "desk_log" ("worker_ref");
--> statement-breakpoint
CREATE INDEX "desk_log_staff_email_id_index" ON "desk_log" ("staff_email","id");
--> statement-breakpoint
CREATE INDEX "desk_log_profile_id_index" ON "desk_log" ("profile_id");
--> statement-breakpoint
CREATE INDEX "desk_log_decided_id_index" ON "desk_log" ("decided_id");
--> statement-breakpoint
CREATE TABLE "desk_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid NOT NULL CONSTRAINT "desk_imports_staff_id_staff_id_fk" REFERENCES "staff"("id") ON DELETE cascade,
	"file_name" text NOT NULL,
	"files" json NOT NULL,
	"importer" text,
	"options" json NOT NULL,
	"answers" json NOT NULL,
	"language" text NOT NULL,
	"stage" text NOT NULL,
	"run" integer NOT NULL,
	"rows_done" integer DEFAULT 0 NOT NULL,
	"row_count" integer DEFAULT 0 NOT NULL,
	"report" json,
	"fault" json,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "desk_imports_staff_id_index" ON "desk_imports" ("staff_id");
--> statement-breakpoint
CREATE TABLE "signing_reminders" (
	"record_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"automatic" boolean NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "signing_reminders_record_id_version_automatic_pk" PRIMARY KEY("record_id","version","automatic")
);
--> statement-breakpoint
CREATE TABLE "branch_news" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
	"address" text NOT NULL,
	"profile_id" uuid CONSTRAINT "branch_news_profile_id_profiles_id_fk" REFERENCES "profiles"("id") ON DELETE cascade,
	"sender_name" text NOT NULL,
	"what" jsonb NOT NULL,
	"at_once" boolean NOT NULL
);
--> statement-breakpoint
CREATE INDEX "branch_news_address_index" ON "branch_news" ("address");
--> statement-breakpoint
CREATE INDEX "branch_news_profile_id_index" ON "branch_news" ("profile_id");
--> statement-breakpoint
CREATE TABLE "branch_mailings" (
	"address" text PRIMARY KEY NOT NULL,
	"last_sent_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_openings" (
	"storage_key" uuid NOT NULL CONSTRAINT "file_openings_storage_key_files_storage_key_fk" REFERENCES "files"("storage_key") ON DELETE cascade,
	"worker_ref" text NOT NULL,
	"opened_at" timestamp(3) with time zone,
	CONSTRAINT "file_openings_storage_key_worker_ref_pk" PRIMARY KEY("storage_key","worker_ref")
);
--> statement-breakpoint
-- Nothing says whether what is already in a vault was opened.
INSERT INTO "file_openings" SELECT DISTINCT "file_key", "worker_ref" FROM "vault_items";
--> statement-breakpoint
CREATE TABLE "proposal_calls" (
	"ref" text PRIMARY KEY NOT NULL,
	"places" integer NOT NULL,
	"proposal" jsonb NOT NULL,
	"site" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "proposal_calls_created_at_ref_index" ON "proposal_calls" ("created_at","ref");
--> statement-breakpoint
ALTER TABLE "proposals"
	ADD COLUMN "call_ref" text CONSTRAINT "proposals_call_ref_proposal_calls_ref_fk" REFERENCES "proposal_calls"("ref"),
	ADD COLUMN "settled" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
UPDATE "proposals" SET "settled" = true WHERE "status" = 'accepted' AND ("worker_ref", "ref") IN (SELECT "worker_ref", "proposal_ref" FROM "assignments");
--> statement-breakpoint
-- A job that is over waits for no confirmation, even if no assignment named its proposal.
UPDATE "proposals" SET "settled" = true WHERE "status" = 'accepted' AND NOT "settled" AND "end_date" < current_date;
--> statement-breakpoint
CREATE INDEX "proposals_call_ref_index" ON "proposals" ("call_ref");
--> statement-breakpoint
ALTER TABLE "allowances" ADD COLUMN "noted_at" timestamp(3) with time zone;
--> statement-breakpoint
-- A choice has been acted on once a salary covers a later day.
UPDATE "allowances" SET "noted_at" = "decided_at" WHERE EXISTS (SELECT FROM "salaries" WHERE "salaries"."worker_ref" = "allowances"."worker_ref" AND "period_from" > "decided_at");
--> statement-breakpoint
ALTER TABLE "payslip_objections" ADD COLUMN "noted_objects" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
CREATE INDEX "workers_last_name_first_name_worker_ref_index" ON "workers" ("last_name","first_name","worker_ref");
--> statement-breakpoint
CREATE INDEX "workers_branch_name_last_name_first_name_worker_ref_index" ON "workers" ("branch_name","last_name","first_name","worker_ref");
--> statement-breakpoint
CREATE INDEX "documents_qualifying" ON "documents" (lower(coalesce(label, type)),"id") WHERE status = 'validated' and type in ('certificate', 'drivingLicence', 'medicalCheck');
--> statement-breakpoint
CREATE INDEX "applications_waiting" ON "applications" ("created_at","id") WHERE status in ('sent', 'viewed');
--> statement-breakpoint
CREATE INDEX "applications_at_interview" ON "applications" ("created_at","id") WHERE status = 'interview';
--> statement-breakpoint
CREATE INDEX "open_applications_waiting" ON "open_applications" ("created_at","id") WHERE status in ('sent', 'viewed');
--> statement-breakpoint
CREATE INDEX "open_applications_shortlisted" ON "open_applications" ("created_at","id") WHERE status = 'shortlisted';
--> statement-breakpoint
CREATE INDEX "documents_waiting" ON "documents" ("updated_at","id") WHERE status = 'uploaded' and type <> 'bank';
--> statement-breakpoint
CREATE INDEX "documents_bank_waiting" ON "documents" ("updated_at","id") WHERE status = 'uploaded' and type = 'bank';
--> statement-breakpoint
CREATE INDEX "leave_requests_waiting" ON "leave_requests" ("created_at","id") WHERE status = 'pending' and type <> 'sick';
--> statement-breakpoint
CREATE INDEX "leave_requests_sick_waiting" ON "leave_requests" ("created_at","id") WHERE status = 'pending' and type = 'sick';
--> statement-breakpoint
CREATE INDEX "payslip_objections_waiting" ON "payslip_objections" ("updated_at","id") WHERE objects <> noted_objects;
--> statement-breakpoint
CREATE INDEX "advances_waiting" ON "advances" ("created_at","id") WHERE status = 'requested';
--> statement-breakpoint
CREATE INDEX "advances_to_pay" ON "advances" ("created_at","id") WHERE status = 'approved';
--> statement-breakpoint
CREATE INDEX "pay_queries_waiting" ON "pay_queries" ("created_at","id") WHERE status = 'open';
--> statement-breakpoint
CREATE INDEX "statements_disputed" ON "statements" ("updated_at","id") WHERE status = 'disputed';
--> statement-breakpoint
CREATE INDEX "statements_unsigned" ON "statements" ("updated_at","id") WHERE status = 'toSign';
--> statement-breakpoint
CREATE INDEX "contracts_unsigned" ON "contracts" ("created_at","id") WHERE status = 'toSign';
--> statement-breakpoint
CREATE INDEX "proposals_waiting" ON "proposals" ("updated_at","id") WHERE status = 'accepted' and not settled;
--> statement-breakpoint
CREATE INDEX "allowances_waiting" ON "allowances" ("updated_at","id") WHERE choice <> 'pending' and noted_at is null;
