ALTER TABLE "assignments" ADD COLUMN "shift_pattern" jsonb;
