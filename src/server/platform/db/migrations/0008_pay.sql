ALTER TABLE assignments
  ADD COLUMN postcode text,
  ADD COLUMN department text,
  ADD COLUMN renews text,
  ADD COLUMN rates jsonb DEFAULT '[]'::jsonb NOT NULL,
  ADD COLUMN shifts jsonb DEFAULT '[]'::jsonb NOT NULL,
  ADD COLUMN premiums jsonb DEFAULT '[]'::jsonb NOT NULL,
  ADD COLUMN cancellation jsonb;
--> statement-breakpoint
-- The list of communes is not in the database, so the department comes from the address's postcode.
UPDATE assignments SET
  department = substring(substring(address FROM '.*\m(\d{5})\M') FROM '^(97\d|\d\d)'),
  cancellation = CASE WHEN cancelled_at IS NOT NULL THEN jsonb_build_object(
    'by', NULL,
    'lastDay', to_char(cancelled_at AT TIME ZONE 'Europe/Paris', 'YYYY-MM-DD')
  ) END;
--> statement-breakpoint
ALTER TABLE proposals
  ADD COLUMN shifts jsonb DEFAULT '[]'::jsonb NOT NULL,
  ADD COLUMN premiums jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE statements
  ADD COLUMN extras jsonb DEFAULT '[]'::jsonb NOT NULL,
  ADD COLUMN base_rate_cents integer;
--> statement-breakpoint
UPDATE statements SET base_rate_cents = hourly_rate_cents
  WHERE last_sent ->> 'hourlyRateCents' IS NULL;
--> statement-breakpoint
UPDATE statements SET earlier_versions = (
  SELECT jsonb_agg(earlier || '{"extras": []}' ORDER BY place)
  FROM jsonb_array_elements(earlier_versions) WITH ORDINALITY AS versions (earlier, place)
) WHERE earlier_versions <> '[]';
--> statement-breakpoint
ALTER TABLE salaries
  ADD COLUMN expenses_cents integer DEFAULT 0 NOT NULL,
  ADD COLUMN net_social_cents integer;
--> statement-breakpoint
CREATE TABLE minimum_wages (
  zone text NOT NULL,
  "from" date NOT NULL,
  hourly_rate_cents integer NOT NULL,
  CONSTRAINT minimum_wages_zone_from_pk PRIMARY KEY (zone, "from")
);
--> statement-breakpoint
DROP INDEX savings_movements_source_id_index;
--> statement-breakpoint
CREATE UNIQUE INDEX savings_movements_source_id_index ON savings_movements USING btree (source_id)
  WHERE reversed_at is null;
--> statement-breakpoint
UPDATE allowances SET choice = 'pending', decided_at = NULL, updated_at = now()
  WHERE id IN (SELECT source_id FROM savings_movements WHERE reversed_at IS NOT NULL);
