CREATE TABLE "incidents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"assignment_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"minutes" integer,
	"occurred_at" timestamp(3) with time zone,
	"text" text,
	"witness" text,
	"photo_key" uuid,
	"status" text DEFAULT 'sent' NOT NULL,
	"reason" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"worker_ref" text,
	"author" text NOT NULL,
	"answers_id" uuid,
	"text" text NOT NULL,
	"attachment_key" uuid,
	"attachment_name" text,
	"about" jsonb,
	"status" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "savings_withdrawals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"worker_ref" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"paid_on" date,
	"decided_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "savings_withdrawals_positive" CHECK ("savings_withdrawals"."amount_cents" > 0)
);
--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "interview" jsonb;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_photo_key_files_storage_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."files"("storage_key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_attachment_key_files_storage_key_fk" FOREIGN KEY ("attachment_key") REFERENCES "public"."files"("storage_key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "savings_withdrawals" ADD CONSTRAINT "savings_withdrawals_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "incidents_worker_ref_created_at_id_index" ON "incidents" USING btree ("worker_ref","created_at","id");--> statement-breakpoint
CREATE INDEX "incidents_waiting" ON "incidents" USING btree ("created_at","id") WHERE status = 'sent';--> statement-breakpoint
CREATE INDEX "incidents_updated_at_id_index" ON "incidents" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "incidents_assignment_id_index" ON "incidents" USING btree ("assignment_id");--> statement-breakpoint
CREATE INDEX "incidents_photo_key_index" ON "incidents" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "messages_profile_id_created_at_id_index" ON "messages" USING btree ("profile_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_waiting" ON "messages" USING btree ("created_at","id") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "messages_updated_at_id_index" ON "messages" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "messages_worker_ref_index" ON "messages" USING btree ("worker_ref");--> statement-breakpoint
CREATE INDEX "messages_attachment_key_index" ON "messages" USING btree ("attachment_key");--> statement-breakpoint
CREATE INDEX "savings_withdrawals_worker_ref_created_at_id_index" ON "savings_withdrawals" USING btree ("worker_ref","created_at","id");--> statement-breakpoint
CREATE INDEX "savings_withdrawals_open" ON "savings_withdrawals" USING btree ("created_at","id") WHERE status in ('requested', 'approved');--> statement-breakpoint
CREATE INDEX "savings_withdrawals_updated_at_id_index" ON "savings_withdrawals" USING btree ("updated_at","id");--> statement-breakpoint
CREATE INDEX "applications_interview_to_move" ON "applications" USING btree ("updated_at","id") WHERE status = 'interview' and interview ->> 'answer' = 'changeRequested';
