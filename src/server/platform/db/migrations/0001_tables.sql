CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"first_name" text DEFAULT '' NOT NULL,
	"last_name" text DEFAULT '' NOT NULL,
	"phone" text,
	"city" text,
	"lat" double precision,
	"lng" double precision,
	"language" text NOT NULL,
	"time_zone" text NOT NULL,
	"worker_ref" text,
	"role" text GENERATED ALWAYS AS (case when worker_ref is null then 'candidate' else 'worker' end) STORED NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"last_seen_at" timestamp(3) with time zone NOT NULL,
	"warned_at" timestamp(3) with time zone,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "advances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"ceiling_cents" integer NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"paid_on" date,
	"decided_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "advances_within_ceiling" CHECK ("advances"."amount_cents" between 1 and "advances"."ceiling_cents")
);
--> statement-breakpoint
CREATE TABLE "agency_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"revoked_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"position" bigint,
	"type" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"data" jsonb NOT NULL,
	CONSTRAINT "events_position_unique" UNIQUE("position")
);
--> statement-breakpoint
CREATE TABLE "alert_finds" (
	"alert_id" uuid NOT NULL,
	"offer_ids" text[] NOT NULL,
	"found_at" timestamp(3) with time zone NOT NULL,
	"due_at" timestamp(3) with time zone NOT NULL,
	"daily" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "alerts_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"profile_id" uuid NOT NULL,
	"name" text NOT NULL,
	"keywords" text NOT NULL,
	"location" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"radius_km" integer NOT NULL,
	"contract_types" text[] NOT NULL,
	"sectors" text[] NOT NULL,
	"working_time" text,
	"frequency" text NOT NULL,
	"active" boolean NOT NULL,
	"active_since" timestamp(3) with time zone NOT NULL,
	"last_sent_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "alerts_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "offer_matches" (
	"offer_id" text PRIMARY KEY NOT NULL,
	"alert_numbers" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers_to_match" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "offers_to_match_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"offer_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"ref" text NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"assignment_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"choice" text DEFAULT 'pending' NOT NULL,
	"decided_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"offer_id" text NOT NULL,
	"cv_id" uuid NOT NULL,
	"storage_key" uuid NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"message" text,
	"status" text NOT NULL,
	"reason" text,
	"history" jsonb NOT NULL,
	"offer_snapshot" jsonb NOT NULL,
	"consented_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"ref" text NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"proposal_ref" text,
	"title" text NOT NULL,
	"client" text NOT NULL,
	"address" text NOT NULL,
	"city" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"start_at" timestamp(3) with time zone NOT NULL,
	"end_at" date NOT NULL,
	"contact_role" text NOT NULL,
	"site_phone" text,
	"contract_type" text NOT NULL,
	"hourly_rate_cents" integer NOT NULL,
	"pay_rules" jsonb NOT NULL,
	"equipment" text[] NOT NULL,
	"documents_to_bring" text[] NOT NULL,
	"checklist" jsonb NOT NULL,
	"cancelled_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "availability" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"kind" text NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"slot" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contracts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"ref" text NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"assignment_id" uuid NOT NULL,
	"title" text,
	"pdf_key" uuid NOT NULL,
	"pdf_sha256" text NOT NULL,
	"status" text DEFAULT 'toSign' NOT NULL,
	"opened_at" timestamp(3) with time zone,
	"opened_by" uuid,
	"code_sent_at" timestamp(3) with time zone,
	"signed_at" timestamp(3) with time zone,
	"signer" jsonb,
	"signature_hash" text,
	"certificate_key" uuid,
	CONSTRAINT "contracts_signed_with_evidence" CHECK ((status = 'signed') = (num_nulls(opened_at, code_sent_at, signed_at, signer, signature_hash, certificate_key) = 0))
);
--> statement-breakpoint
CREATE TABLE "cvs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"storage_key" uuid NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"is_default" boolean NOT NULL,
	"uploaded_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "diary_entries" (
	"profile_id" uuid NOT NULL,
	"date" date NOT NULL,
	"start" text NOT NULL,
	"end" text NOT NULL,
	"break_minutes" integer NOT NULL,
	"time_zone" text NOT NULL,
	"minutes" integer NOT NULL,
	CONSTRAINT "diary_entries_profile_id_date_pk" PRIMARY KEY("profile_id","date")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"type" text NOT NULL,
	"label" text,
	"storage_key" uuid NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"expires_on" date,
	"status" text NOT NULL,
	"reject_reason" text,
	"reminded_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"storage_key" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid,
	"worker_ref" text,
	"purpose" text NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"agency_may_read" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"attached_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "removed_uploads" (
	"storage_key" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stored_answers" (
	"scope" text PRIMARY KEY NOT NULL,
	"profile_id" uuid,
	"sealed" "bytea" NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "leave_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"type" text NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"attachment_key" uuid,
	"status" text DEFAULT 'pending' NOT NULL,
	"reason" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_windows" (
	"subject" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_toggles" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"chosen" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"link" text NOT NULL,
	"wording" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"read_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"company" text,
	"contract_type" text NOT NULL,
	"working_time" text,
	"hours" text,
	"sector" text NOT NULL,
	"city" text NOT NULL,
	"city_code" text NOT NULL,
	"postcode" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"salary_min_cents" integer,
	"salary_max_cents" integer,
	"salary_period" text,
	"start_date" date,
	"published_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone,
	"source" text,
	"withdrawn_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_offers" (
	"profile_id" uuid NOT NULL,
	"offer_id" text NOT NULL,
	"saved_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "saved_offers_profile_id_offer_id_pk" PRIMARY KEY("profile_id","offer_id")
);
--> statement-breakpoint
CREATE TABLE "pay_queries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"salary_id" uuid NOT NULL,
	"salary_ref" text NOT NULL,
	"period" text NOT NULL,
	"message" text NOT NULL,
	"check" jsonb,
	"status" text NOT NULL,
	"answer" text,
	"answered_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "proposals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"ref" text NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"offer_id" text,
	"title" text NOT NULL,
	"description" text,
	"client" text NOT NULL,
	"city" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"contract_type" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"weekly_minutes" integer NOT NULL,
	"hourly_rate_cents" integer NOT NULL,
	"pay_rules" jsonb NOT NULL,
	"respond_by" timestamp(3) with time zone NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"decline_reason" text,
	"answered_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "salaries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"ref" text NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"period" text NOT NULL,
	"period_from" date NOT NULL,
	"period_to" date NOT NULL,
	"minutes" integer NOT NULL,
	"gross_cents" integer NOT NULL,
	"premiums_cents" integer NOT NULL,
	"ifm_cents" integer NOT NULL,
	"iccp_cents" integer NOT NULL,
	"savings_cents" integer NOT NULL,
	"advances_cents" integer NOT NULL,
	"advance_ids" uuid[],
	"net_cents" integer NOT NULL,
	"paid_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "savings_movements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"ref" text NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"date" date NOT NULL,
	"minutes" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	"label" text NOT NULL,
	"origin" text NOT NULL,
	"source_id" uuid,
	"reversed_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"published_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	"z" double precision NOT NULL,
	"cell" integer NOT NULL,
	"traits" integer NOT NULL,
	"offer_id" text PRIMARY KEY NOT NULL,
	"keys" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text collate "C" PRIMARY KEY NOT NULL,
	"stem" text collate "C" NOT NULL,
	"uses" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "data_keys" (
	"key_id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "statements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"ref" text NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"assignment_id" uuid NOT NULL,
	"assignment_ref" text NOT NULL,
	"week_start" date NOT NULL,
	"days" jsonb NOT NULL,
	"hourly_rate_cents" integer NOT NULL,
	"version" integer NOT NULL,
	"status" text NOT NULL,
	"signed_at" timestamp(3) with time zone,
	"dispute" jsonb,
	"earlier_versions" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payslip_objections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"objects" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vault_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"ref" text NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"period" text NOT NULL,
	"title" text,
	"file_key" uuid NOT NULL,
	"contract_id" uuid,
	"retraction" jsonb
);
--> statement-breakpoint
CREATE TABLE "link_codes" (
	"worker_ref" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workers" (
	"worker_ref" text PRIMARY KEY NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"advance_ceiling_cents" integer NOT NULL,
	"branch_name" text,
	"branch_phone" text,
	"branch_email" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "advances" ADD CONSTRAINT "advances_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_finds" ADD CONSTRAINT "alert_finds_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allowances" ADD CONSTRAINT "allowances_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_storage_key_files_storage_key_fk" FOREIGN KEY ("storage_key") REFERENCES "public"."files"("storage_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availability" ADD CONSTRAINT "availability_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_pdf_key_files_storage_key_fk" FOREIGN KEY ("pdf_key") REFERENCES "public"."files"("storage_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_certificate_key_files_storage_key_fk" FOREIGN KEY ("certificate_key") REFERENCES "public"."files"("storage_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cvs" ADD CONSTRAINT "cvs_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cvs" ADD CONSTRAINT "cvs_storage_key_files_storage_key_fk" FOREIGN KEY ("storage_key") REFERENCES "public"."files"("storage_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diary_entries" ADD CONSTRAINT "diary_entries_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_storage_key_files_storage_key_fk" FOREIGN KEY ("storage_key") REFERENCES "public"."files"("storage_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_uploads" ADD CONSTRAINT "removed_uploads_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_answers" ADD CONSTRAINT "stored_answers_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_attachment_key_files_storage_key_fk" FOREIGN KEY ("attachment_key") REFERENCES "public"."files"("storage_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_toggles" ADD CONSTRAINT "notification_toggles_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_offers" ADD CONSTRAINT "saved_offers_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_offers" ADD CONSTRAINT "saved_offers_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_queries" ADD CONSTRAINT "pay_queries_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_queries" ADD CONSTRAINT "pay_queries_salary_id_salaries_id_fk" FOREIGN KEY ("salary_id") REFERENCES "public"."salaries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "salaries" ADD CONSTRAINT "salaries_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "savings_movements" ADD CONSTRAINT "savings_movements_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statements" ADD CONSTRAINT "statements_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statements" ADD CONSTRAINT "statements_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslip_objections" ADD CONSTRAINT "payslip_objections_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vault_items" ADD CONSTRAINT "vault_items_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vault_items" ADD CONSTRAINT "vault_items_file_key_files_storage_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("storage_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vault_items" ADD CONSTRAINT "vault_items_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_codes" ADD CONSTRAINT "link_codes_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_worker_ref_index" ON "profiles" USING btree ("worker_ref");--> statement-breakpoint
CREATE INDEX "tokens_profile_id_index" ON "tokens" USING btree ("profile_id");--> statement-breakpoint
CREATE UNIQUE INDEX "advances_one_requested" ON "advances" USING btree ("worker_ref") WHERE "advances"."status" = 'requested';--> statement-breakpoint
CREATE INDEX "advances_worker_ref_created_at_id_index" ON "advances" USING btree ("worker_ref","created_at","id");--> statement-breakpoint
CREATE INDEX "advances_updated_at_id_index" ON "advances" USING btree ("updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "agency_keys_key_hash_index" ON "agency_keys" USING btree ("key_hash");--> statement-breakpoint
CREATE INDEX "events_unplaced" ON "events" USING btree ("id") WHERE "events"."position" is null;--> statement-breakpoint
CREATE INDEX "alert_finds_alert_id_index" ON "alert_finds" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "alert_finds_daily_due_at_index" ON "alert_finds" USING btree ("daily","due_at");--> statement-breakpoint
CREATE INDEX "alerts_profile_id_index" ON "alerts" USING btree ("profile_id");--> statement-breakpoint
CREATE UNIQUE INDEX "allowances_worker_ref_ref_index" ON "allowances" USING btree ("worker_ref","ref");--> statement-breakpoint
CREATE INDEX "allowances_updated_at_id_index" ON "allowances" USING btree ("updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "applications_profile_id_offer_id_index" ON "applications" USING btree ("profile_id","offer_id");--> statement-breakpoint
CREATE INDEX "applications_profile_id_created_at_id_index" ON "applications" USING btree ("profile_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_updated_at_id_index" ON "applications" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "applications_storage_key_index" ON "applications" USING btree ("storage_key");--> statement-breakpoint
CREATE UNIQUE INDEX "assignments_worker_ref_ref_index" ON "assignments" USING btree ("worker_ref","ref");--> statement-breakpoint
CREATE INDEX "assignments_updated_at_id_index" ON "assignments" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "assignments_worker_ref_start_at_id_index" ON "assignments" USING btree ("worker_ref","start_at","id");--> statement-breakpoint
CREATE INDEX "assignments_worker_ref_end_at_index" ON "assignments" USING btree ("worker_ref","end_at");--> statement-breakpoint
CREATE INDEX "availability_worker_ref_to_index" ON "availability" USING btree ("worker_ref","to");--> statement-breakpoint
CREATE UNIQUE INDEX "contracts_worker_ref_ref_index" ON "contracts" USING btree ("worker_ref","ref");--> statement-breakpoint
CREATE INDEX "contracts_updated_at_id_index" ON "contracts" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "contracts_worker_ref_status_created_at_id_index" ON "contracts" USING btree ("worker_ref","status","created_at","id");--> statement-breakpoint
CREATE INDEX "contracts_pdf_sha256_index" ON "contracts" USING btree ("pdf_sha256");--> statement-breakpoint
CREATE INDEX "contracts_pdf_key_index" ON "contracts" USING btree ("pdf_key");--> statement-breakpoint
CREATE INDEX "contracts_certificate_key_index" ON "contracts" USING btree ("certificate_key");--> statement-breakpoint
CREATE INDEX "cvs_profile_id_index" ON "cvs" USING btree ("profile_id");--> statement-breakpoint
CREATE UNIQUE INDEX "cvs_storage_key_index" ON "cvs" USING btree ("storage_key");--> statement-breakpoint
CREATE UNIQUE INDEX "cvs_one_default" ON "cvs" USING btree ("profile_id") WHERE is_default;--> statement-breakpoint
CREATE UNIQUE INDEX "documents_one_per_slot" ON "documents" USING btree ("profile_id","type",coalesce(label, ''));--> statement-breakpoint
CREATE UNIQUE INDEX "documents_storage_key_index" ON "documents" USING btree ("storage_key");--> statement-breakpoint
CREATE INDEX "documents_updated_at_id_index" ON "documents" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "documents_running" ON "documents" USING btree ("expires_on") WHERE status <> 'expired';--> statement-breakpoint
CREATE INDEX "files_profile_id_index" ON "files" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "files_worker_ref_index" ON "files" USING btree ("worker_ref");--> statement-breakpoint
CREATE INDEX "files_unattached" ON "files" USING btree ("created_at") WHERE attached_at is null;--> statement-breakpoint
CREATE INDEX "removed_uploads_profile_id_index" ON "removed_uploads" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "stored_answers_profile_id_index" ON "stored_answers" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "stored_answers_expires_at_index" ON "stored_answers" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "leave_requests_worker_ref_to_id_index" ON "leave_requests" USING btree ("worker_ref","to","id");--> statement-breakpoint
CREATE INDEX "leave_requests_updated_at_id_index" ON "leave_requests" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "leave_requests_attachment_key_index" ON "leave_requests" USING btree ("attachment_key");--> statement-breakpoint
CREATE INDEX "outbox_recipient_index" ON "outbox" USING btree ("recipient");--> statement-breakpoint
CREATE INDEX "notifications_profile_id_created_at_id_index" ON "notifications" USING btree ("profile_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("profile_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "offers_updated_at_id_index" ON "offers" USING btree ("updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "pay_queries_one_open" ON "pay_queries" USING btree ("salary_id") WHERE "pay_queries"."status" = 'open';--> statement-breakpoint
CREATE INDEX "pay_queries_salary_id_index" ON "pay_queries" USING btree ("salary_id");--> statement-breakpoint
CREATE INDEX "pay_queries_worker_ref_created_at_id_index" ON "pay_queries" USING btree ("worker_ref","created_at","id");--> statement-breakpoint
CREATE INDEX "pay_queries_updated_at_id_index" ON "pay_queries" USING btree ("updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "proposals_worker_ref_ref_index" ON "proposals" USING btree ("worker_ref","ref");--> statement-breakpoint
CREATE INDEX "proposals_updated_at_id_index" ON "proposals" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "proposals_worker_ref_respond_by_id_index" ON "proposals" USING btree ("worker_ref","respond_by","id");--> statement-breakpoint
CREATE UNIQUE INDEX "salaries_worker_ref_ref_index" ON "salaries" USING btree ("worker_ref","ref");--> statement-breakpoint
CREATE INDEX "salaries_updated_at_id_index" ON "salaries" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "salaries_worker_ref_period_to_id_index" ON "salaries" USING btree ("worker_ref","period_to","id");--> statement-breakpoint
CREATE UNIQUE INDEX "savings_movements_worker_ref_ref_index" ON "savings_movements" USING btree ("worker_ref","ref");--> statement-breakpoint
CREATE INDEX "savings_movements_updated_at_id_index" ON "savings_movements" USING btree ("updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "savings_movements_source_id_index" ON "savings_movements" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "savings_movements_worker_ref_date_index" ON "savings_movements" USING btree ("worker_ref","date");--> statement-breakpoint
CREATE INDEX "search_entries_keys_index" ON "search_entries" USING gin ("keys") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "search_words_stem_index" ON "search_words" USING btree ("stem");--> statement-breakpoint
CREATE INDEX "search_words_ending_index" ON "search_words" USING btree (reverse(stem));--> statement-breakpoint
CREATE UNIQUE INDEX "statements_worker_ref_ref_index" ON "statements" USING btree ("worker_ref","ref");--> statement-breakpoint
CREATE INDEX "statements_updated_at_id_index" ON "statements" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "statements_worker_ref_week_start_id_index" ON "statements" USING btree ("worker_ref","week_start","id");--> statement-breakpoint
CREATE INDEX "statements_assignment_id_week_start_index" ON "statements" USING btree ("assignment_id","week_start");--> statement-breakpoint
CREATE INDEX "statements_to_sign" ON "statements" USING btree ("worker_ref","week_start") WHERE status = 'toSign';--> statement-breakpoint
CREATE UNIQUE INDEX "payslip_objections_worker_ref_index" ON "payslip_objections" USING btree ("worker_ref");--> statement-breakpoint
CREATE INDEX "payslip_objections_updated_at_id_index" ON "payslip_objections" USING btree ("updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "vault_items_worker_ref_ref_index" ON "vault_items" USING btree ("worker_ref","ref");--> statement-breakpoint
CREATE INDEX "vault_items_updated_at_id_index" ON "vault_items" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "vault_items_worker_ref_period_created_at_id_index" ON "vault_items" USING btree ("worker_ref","period","created_at","id");--> statement-breakpoint
CREATE INDEX "vault_items_file_key_index" ON "vault_items" USING btree ("file_key");--> statement-breakpoint
CREATE UNIQUE INDEX "vault_items_contract_id_kind_index" ON "vault_items" USING btree ("contract_id","kind");--> statement-breakpoint
CREATE UNIQUE INDEX "link_codes_code_hash_index" ON "link_codes" USING btree ("code_hash");--> statement-breakpoint
CREATE INDEX "workers_updated_at_worker_ref_index" ON "workers" USING btree ("updated_at","worker_ref");