CREATE TABLE "search_cards" (
	"offer_id" text PRIMARY KEY NOT NULL,
	"fields" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "search_cards" ADD CONSTRAINT "search_cards_offer_id_search_entries_offer_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."search_entries"("offer_id") ON DELETE cascade ON UPDATE no action;