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
ALTER TABLE "codes" ADD COLUMN "used_by" text;--> statement-breakpoint
CREATE TABLE "email_changes" (
  "profile_id" uuid PRIMARY KEY NOT NULL,
  "email" text NOT NULL,
  "asked_by" text NOT NULL,
  "due_at" timestamp (3) with time zone NOT NULL,
  CONSTRAINT "email_changes_profile_id_profiles_id_fk"
    FOREIGN KEY ("profile_id") REFERENCES "profiles"("id") ON DELETE cascade
);--> statement-breakpoint
ALTER TABLE "contracts" ADD COLUMN "terms" jsonb;--> statement-breakpoint
-- No earlier version of an assignment was stored, so its contracts keep the one that stands today.
UPDATE "contracts" SET "terms" = jsonb_build_object(
  'proposalRef', a."proposal_ref",
  'renews', NULL,
  'title', a."title",
  'client', a."client",
  'contractType', a."contract_type",
  'address', a."address",
  'city', a."city",
  'lat', a."lat",
  'lng', a."lng",
  'startAt', to_char(a."start_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'endAt', a."end_at",
  'hourlyRateCents', a."hourly_rate_cents",
  'rates', '[]'::jsonb,
  'premiums', '[]'::jsonb,
  'shifts', '[]'::jsonb,
  'payRules', a."pay_rules"
) FROM "assignments" a WHERE a."id" = "contracts"."assignment_id";--> statement-breakpoint
ALTER TABLE "contracts" ALTER COLUMN "terms" SET NOT NULL;
