ALTER TABLE "outbox" ADD COLUMN "kind" text DEFAULT 'notice' NOT NULL;--> statement-breakpoint
UPDATE "outbox" SET "kind" = 'code' WHERE "expires_at" < now() + interval '10 minutes';--> statement-breakpoint
ALTER TABLE "files" ADD COLUMN "lost" boolean DEFAULT false NOT NULL;
