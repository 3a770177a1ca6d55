CREATE TABLE "import_answers" (
	"importer" text NOT NULL,
	"headers_hash" text NOT NULL,
	"answers" jsonb NOT NULL,
	CONSTRAINT "import_answers_importer_headers_hash_pk" PRIMARY KEY("importer","headers_hash")
);
--> statement-breakpoint
CREATE INDEX "files_sha256_index" ON "files" USING btree ("sha256");
