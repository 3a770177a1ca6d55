CREATE TABLE "job_wishes" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"wishes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "open_applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"wishes" jsonb NOT NULL,
	"cv" jsonb,
	"message" text,
	"status" text NOT NULL,
	"reason" text,
	"consented_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "job_wishes" ADD CONSTRAINT "job_wishes_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_applications" ADD CONSTRAINT "open_applications_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "open_applications_one_standing" ON "open_applications" USING btree ("profile_id") WHERE status not in ('closed', 'withdrawn');--> statement-breakpoint
CREATE INDEX "open_applications_profile_id_created_at_id_index" ON "open_applications" USING btree ("profile_id","created_at","id");--> statement-breakpoint
CREATE INDEX "open_applications_updated_at_id_index" ON "open_applications" USING btree ("updated_at","id");
