ALTER TABLE "messages" DROP CONSTRAINT "messages_worker_ref_workers_worker_ref_fk";
