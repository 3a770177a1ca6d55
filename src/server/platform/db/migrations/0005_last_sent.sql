-- A hash of the parsed body changes with every new field. Each record now keeps the body itself,
-- which is rebuilt here from its columns.
ALTER TABLE assignments ADD COLUMN last_sent jsonb;
UPDATE assignments SET last_sent = jsonb_build_object(
  'proposalRef', proposal_ref,
  'title', title,
  'client', client,
  'address', address,
  'city', city,
  'lat', lat,
  'lng', lng,
  'startAt', to_char(start_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'endAt', end_at,
  'contactRole', contact_role,
  'sitePhone', site_phone,
  'contractType', contract_type,
  'hourlyRateCents', hourly_rate_cents,
  'payRules', pay_rules,
  'equipment', equipment,
  'documentsToBring', documents_to_bring,
  'checklist', checklist
);
ALTER TABLE assignments DROP COLUMN fingerprint;
--> statement-breakpoint
ALTER TABLE proposals ADD COLUMN last_sent jsonb;
UPDATE proposals SET last_sent = jsonb_build_object(
  'title', title,
  'client', client,
  'hourlyRateCents', hourly_rate_cents,
  'payRules', pay_rules,
  'contractType', contract_type,
  'city', city,
  'lat', lat,
  'lng', lng,
  'startDate', start_date,
  'endDate', end_date,
  'weeklyMinutes', weekly_minutes,
  'offerId', offer_id,
  'description', description,
  'respondBy', to_char(respond_by AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
);
ALTER TABLE proposals DROP COLUMN fingerprint;
--> statement-breakpoint
ALTER TABLE contracts ADD COLUMN last_sent jsonb;
UPDATE contracts SET last_sent = jsonb_build_object(
  'assignmentRef', (SELECT ref FROM assignments WHERE assignments.id = assignment_id),
  'title', title,
  'pdfSha256', pdf_sha256
);
ALTER TABLE contracts DROP COLUMN fingerprint;
--> statement-breakpoint
ALTER TABLE vault_items ADD COLUMN last_sent jsonb;
UPDATE vault_items SET last_sent = jsonb_build_object(
  'kind', kind,
  'period', period,
  'title', title,
  'sha256', (SELECT sha256 FROM files WHERE storage_key = file_key)
) WHERE fingerprint <> '';
ALTER TABLE vault_items DROP COLUMN fingerprint;
--> statement-breakpoint
ALTER TABLE salaries ADD COLUMN last_sent jsonb;
UPDATE salaries SET last_sent = jsonb_build_object(
  'period', period,
  'periodFrom', period_from,
  'periodTo', period_to,
  'minutes', minutes,
  'grossCents', gross_cents,
  'premiumsCents', premiums_cents,
  'ifmCents', ifm_cents,
  'iccpCents', iccp_cents,
  'savingsCents', savings_cents,
  'advancesCents', advances_cents,
  'advanceIds', advance_ids,
  'netCents', net_cents,
  'paidOn', paid_on
);
ALTER TABLE salaries DROP COLUMN fingerprint;
--> statement-breakpoint
ALTER TABLE allowances ADD COLUMN last_sent jsonb;
UPDATE allowances SET last_sent = jsonb_build_object(
  'assignmentRef', (SELECT ref FROM assignments WHERE assignments.id = assignment_id),
  'amountCents', amount_cents
);
ALTER TABLE allowances DROP COLUMN fingerprint;
--> statement-breakpoint
ALTER TABLE savings_movements ADD COLUMN last_sent jsonb;
UPDATE savings_movements SET last_sent = jsonb_build_object(
  'date', date,
  'minutes', minutes,
  'amountCents', amount_cents,
  'label', label
) WHERE fingerprint <> '';
ALTER TABLE savings_movements DROP COLUMN fingerprint;
--> statement-breakpoint
-- A statement's row always has a rate. Only its hash tells whether the agency sent that rate.
ALTER TABLE statements ADD COLUMN last_sent jsonb;
UPDATE statements SET last_sent = jsonb_build_object(
  'assignmentRef', assignment_ref,
  'weekStart', week_start,
  'days', days,
  'hourlyRateCents', CASE WHEN fingerprint = encode(sha256(convert_to(format(
    '{"assignmentRef":%s,"weekStart":%s,"days":[%s],"hourlyRateCents":%s}',
    to_json(assignment_ref),
    to_json(week_start),
    (SELECT string_agg(format('{"date":%s,"minutes":%s}', day -> 'date', day -> 'minutes'), ',' ORDER BY place)
      FROM jsonb_array_elements(days) WITH ORDINALITY AS sent (day, place)),
    hourly_rate_cents
  ), 'UTF8')), 'hex') THEN hourly_rate_cents END
);
ALTER TABLE statements DROP COLUMN fingerprint;
