ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_no_overlap"
  EXCLUDE USING gist ("worker_ref" WITH =, daterange("from", "to", '[]') WITH &&)
  WHERE ("status" IN ('pending', 'approved'));
--> statement-breakpoint
ALTER TABLE "availability" ADD CONSTRAINT "availability_no_overlap"
  EXCLUDE USING gist ("worker_ref" WITH =, daterange("from", "to", '[]') WITH &&);
