ALTER TABLE "contracts" ADD COLUMN "opened_in_another_app" boolean DEFAULT false NOT NULL;
