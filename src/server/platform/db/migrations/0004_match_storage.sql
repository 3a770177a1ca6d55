-- Lists of distinct numbers hardly shrink, and trying to compress them slows matching.
ALTER TABLE offer_matches ALTER COLUMN alert_numbers SET STORAGE EXTERNAL;
