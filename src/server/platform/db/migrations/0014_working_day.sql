ALTER TABLE "assignments" ADD COLUMN "shift_pattern" jsonb;--> statement-breakpoint
ALTER TABLE "diary_entries" ADD COLUMN "other_employer" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "diary_entries" DROP CONSTRAINT "diary_entries_profile_id_date_pk";--> statement-breakpoint
ALTER TABLE "diary_entries" ADD CONSTRAINT "diary_entries_profile_id_date_start_pk" PRIMARY KEY("profile_id","date","start");--> statement-breakpoint
CREATE TABLE "declaration_reminders" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"last_month" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "declaration_reminders" ADD CONSTRAINT "declaration_reminders_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;
