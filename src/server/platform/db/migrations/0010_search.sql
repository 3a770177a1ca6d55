DROP EXTENSION IF EXISTS pg_trgm;
--> statement-breakpoint
ALTER TABLE "offers"
  ADD COLUMN "rome_code" text,
  ADD COLUMN "beginners_welcome" boolean,
  ADD COLUMN "licence_required" boolean;
--> statement-breakpoint
UPDATE "applications"
SET "offer_snapshot" = '{"romeCode": null, "beginnersWelcome": null, "licenceRequired": null}' || "offer_snapshot";
--> statement-breakpoint
ALTER TABLE "alerts"
  ADD COLUMN "trades" text[] DEFAULT '{}' NOT NULL,
  ADD COLUMN "area" text,
  ADD COLUMN "min_hourly_cents" integer,
  ADD COLUMN "schedules" text[] DEFAULT '{}' NOT NULL,
  ADD COLUMN "starts_soon" boolean DEFAULT false NOT NULL,
  ADD COLUMN "beginners" boolean DEFAULT false NOT NULL,
  ADD COLUMN "no_licence" boolean DEFAULT false NOT NULL;
