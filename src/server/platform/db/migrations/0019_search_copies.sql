DROP INDEX "search_entries_fingerprint_index";--> statement-breakpoint
CREATE INDEX "search_entries_copies_index" ON "search_entries" USING btree ("fingerprint",(shown_from < expires_at));