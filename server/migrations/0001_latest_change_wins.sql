ALTER TABLE "drivers" ADD COLUMN "deletion_request_received_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "drivers" ADD COLUMN "applied_change_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "tips" ADD COLUMN "acknowledgement_received_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "tips" ADD COLUMN "applied_change_ids" uuid[] DEFAULT '{}' NOT NULL;