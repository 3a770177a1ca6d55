CREATE TABLE "import_answers" (
	"importer" text NOT NULL,
	"headers_hash" text NOT NULL,
	"answers" jsonb NOT NULL,
	CONSTRAINT "import_answers_importer_headers_hash_pk" PRIMARY KEY("importer","headers_hash")
);
--> statement-breakpoint
CREATE INDEX "files_sha256_index" ON "files" USING btree ("sha256");
--> statement-breakpoint
CREATE TABLE "invitations" (
	"worker_ref" text NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "invitations_worker_ref_email_pk" PRIMARY KEY("worker_ref","email")
);
--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_worker_ref_workers_worker_ref_fk" FOREIGN KEY ("worker_ref") REFERENCES "public"."workers"("worker_ref") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");
