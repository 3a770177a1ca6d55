ALTER TABLE "workers" ADD COLUMN "email" text;--> statement-breakpoint
ALTER TABLE "workers" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "workers" ALTER COLUMN "advance_ceiling_cents" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "link_codes" ADD COLUMN "agency_key_ids" uuid[];--> statement-breakpoint
-- Nothing says which key made an earlier code, so it depends on every key that worked that day.
UPDATE "link_codes" SET "agency_key_ids" = ARRAY(
  SELECT "id" FROM "agency_keys"
  WHERE "link_codes"."expires_at" - interval '168 hours'
    BETWEEN "created_at" AND coalesce("revoked_at", 'infinity')
);--> statement-breakpoint
ALTER TABLE "link_codes" ALTER COLUMN "agency_key_ids" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "codes" ADD COLUMN "mail_id" uuid;--> statement-breakpoint
ALTER TABLE "codes" ADD COLUMN "used_by" text;
