ALTER TABLE "cvs" ADD COLUMN "content" jsonb;--> statement-breakpoint
UPDATE "files" SET "file_name" = "cvs"."file_name" FROM "cvs"
WHERE "cvs"."storage_key" = "files"."storage_key" AND "cvs"."file_name" <> "files"."file_name";--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "changes_bank_details" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE TABLE "bank_details_senders" (
	"profile_id" uuid PRIMARY KEY NOT NULL
);--> statement-breakpoint
ALTER TABLE "bank_details_senders" ADD CONSTRAINT "bank_details_senders_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO "bank_details_senders" SELECT DISTINCT "profile_id" FROM "documents" WHERE "type" = 'bank';
