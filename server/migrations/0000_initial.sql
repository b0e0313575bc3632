CREATE TABLE "login_attempts" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"last_used_at" timestamp(3) with time zone NOT NULL,
	"revoked_at" timestamp(3) with time zone,
	CONSTRAINT "sessions_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"install_id" uuid PRIMARY KEY NOT NULL,
	"driver_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"details" json NOT NULL,
	"push_token" text,
	"notifications" json NOT NULL,
	"unsent_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"auth_subject" text NOT NULL,
	"display_name" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"password_hash" text,
	"password_expires_at" timestamp(3) with time zone,
	"must_change_password" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deletion_requested_at" timestamp(3) with time zone,
	"erased_at" timestamp(3) with time zone,
	CONSTRAINT "drivers_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "event_counters" (
	"fleet_id" uuid PRIMARY KEY NOT NULL,
	"last_event_id" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"fleet_id" uuid NOT NULL,
	"id" bigint NOT NULL,
	"type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "events_fleet_id_id_pk" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"revoked_at" timestamp(3) with time zone,
	CONSTRAINT "api_keys_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "fleets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"dispatch_phone" text,
	"blur_threshold" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"pending_photo_ids" uuid[] NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"shift_id" uuid,
	"type" text NOT NULL,
	"description" text,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"location_status" text NOT NULL,
	"state" text DEFAULT 'submitted' NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"acknowledged_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"former_driver_ids" uuid[] DEFAULT '{}' NOT NULL,
	"reference" text NOT NULL,
	"window_start" timestamp(3) with time zone NOT NULL,
	"window_end" timestamp(3) with time zone NOT NULL,
	"notes" text,
	"stop_count" integer NOT NULL,
	"status" text DEFAULT 'assigned' NOT NULL,
	"started_at" timestamp(3) with time zone,
	"completed_at" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"applied_change_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mileage_readings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"driver_id" uuid,
	"shift_id" uuid,
	"km" integer NOT NULL,
	"source" text NOT NULL,
	"refusal" text,
	"recorded_at" timestamp(3) with time zone NOT NULL,
	"effective_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"voided_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"owner_type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"angle" text,
	"taken_at" timestamp(3) with time zone NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"quality_score" double precision NOT NULL,
	"quality_verdict" text NOT NULL,
	"sha256" text NOT NULL,
	"storage_key" text NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"due_date" date,
	"due_km" integer,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"pending_photo_ids" uuid[] NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"state" text NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"ended_at" timestamp(3) with time zone,
	"effective_start_at" timestamp(3) with time zone NOT NULL,
	"effective_end_at" timestamp(3) with time zone NOT NULL,
	"start_mileage_km" integer,
	"end_mileage_km" integer,
	"notes" text,
	"received_at" timestamp(3) with time zone NOT NULL,
	"was_vehicle_assigned" boolean NOT NULL,
	"was_vehicle_out_of_service" boolean NOT NULL,
	"review_reason" text,
	"resolved_reason" text,
	"resolved_at" timestamp(3) with time zone,
	"force_closed_at" timestamp(3) with time zone,
	"check_out_received_at" timestamp(3) with time zone,
	"applied_change_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "proofs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"pending_photo_ids" uuid[] NOT NULL,
	"stop_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"signature_svg" text,
	"barcode_value" text,
	"captured_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stop_changes" (
	"stop_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"status" text NOT NULL,
	"fail_reason" text,
	"refusal" text,
	"status_at" timestamp(3) with time zone NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "stop_changes_stop_id_change_id_pk" PRIMARY KEY("stop_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "stops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"fail_reason" text,
	"status_at" timestamp(3) with time zone,
	"removed_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "tips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"acknowledged_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	CONSTRAINT "assignments_driver_id_vehicle_id_pk" PRIMARY KEY("driver_id","vehicle_id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"qr_code" text NOT NULL,
	"model" text NOT NULL,
	"tuv_valid_until" date NOT NULL,
	"is_out_of_service" boolean DEFAULT false NOT NULL,
	"mileage_km" integer NOT NULL,
	"mileage_effective_at" timestamp(3) with time zone,
	"initial_mileage_km" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "failed_deliveries" (
	"webhook_id" uuid NOT NULL,
	"event_id" bigint NOT NULL,
	"attempt_count" integer NOT NULL,
	"last_attempt_at" timestamp(3) with time zone NOT NULL,
	"last_error" text NOT NULL,
	"will_retry" boolean NOT NULL,
	CONSTRAINT "failed_deliveries_webhook_id_event_id_pk" PRIMARY KEY("webhook_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "webhooks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fleet_id" uuid NOT NULL,
	"url" text NOT NULL,
	"secret" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_counters" ADD CONSTRAINT "event_counters_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mileage_readings" ADD CONSTRAINT "mileage_readings_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mileage_readings" ADD CONSTRAINT "mileage_readings_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mileage_readings" ADD CONSTRAINT "mileage_readings_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mileage_readings" ADD CONSTRAINT "mileage_readings_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proofs" ADD CONSTRAINT "proofs_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proofs" ADD CONSTRAINT "proofs_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proofs" ADD CONSTRAINT "proofs_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stop_changes" ADD CONSTRAINT "stop_changes_stop_id_stops_id_fk" FOREIGN KEY ("stop_id") REFERENCES "public"."stops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stop_changes" ADD CONSTRAINT "stop_changes_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tips" ADD CONSTRAINT "tips_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tips" ADD CONSTRAINT "tips_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "failed_deliveries" ADD CONSTRAINT "failed_deliveries_webhook_id_webhooks_id_fk" FOREIGN KEY ("webhook_id") REFERENCES "public"."webhooks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhooks" ADD CONSTRAINT "webhooks_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_driver_id_last_used_at_index" ON "sessions" USING btree ("driver_id","last_used_at");--> statement-breakpoint
CREATE INDEX "devices_driver_id_index" ON "devices" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "devices_push_token_index" ON "devices" USING hash ("push_token");--> statement-breakpoint
CREATE INDEX "drivers_fleet_id_created_at_id_index" ON "drivers" USING btree ("fleet_id","created_at","id");--> statement-breakpoint
CREATE INDEX "drivers_fleet_id_deletion_requested_at_id_index" ON "drivers" USING btree ("fleet_id","deletion_requested_at","id") WHERE "drivers"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "incidents_fleet_id_received_at_id_index" ON "incidents" USING btree ("fleet_id","received_at","id");--> statement-breakpoint
CREATE INDEX "incidents_fleet_id_state_received_at_id_index" ON "incidents" USING btree ("fleet_id","state","received_at","id");--> statement-breakpoint
CREATE INDEX "incidents_fleet_id_type_received_at_id_index" ON "incidents" USING btree ("fleet_id","type","received_at","id");--> statement-breakpoint
CREATE INDEX "incidents_driver_id_received_at_id_index" ON "incidents" USING btree ("driver_id","received_at","id");--> statement-breakpoint
CREATE INDEX "incidents_vehicle_id_received_at_id_index" ON "incidents" USING btree ("vehicle_id","received_at","id");--> statement-breakpoint
CREATE INDEX "jobs_fleet_id_window_start_id_index" ON "jobs" USING btree ("fleet_id","window_start","id");--> statement-breakpoint
CREATE INDEX "jobs_fleet_id_status_window_start_id_index" ON "jobs" USING btree ("fleet_id","status","window_start","id");--> statement-breakpoint
CREATE INDEX "jobs_driver_id_window_start_id_index" ON "jobs" USING btree ("driver_id","window_start","id");--> statement-breakpoint
CREATE INDEX "jobs_driver_id_status_window_start_id_index" ON "jobs" USING btree ("driver_id","status","window_start","id");--> statement-breakpoint
CREATE INDEX "jobs_driver_id_window_end_index" ON "jobs" USING btree ("driver_id","window_end");--> statement-breakpoint
CREATE INDEX "jobs_driver_id_updated_at_index" ON "jobs" USING btree ("driver_id","updated_at");--> statement-breakpoint
CREATE INDEX "mileage_readings_vehicle_id_effective_at_id_index" ON "mileage_readings" USING btree ("vehicle_id","effective_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "photos_owner_id_angle_index" ON "photos" USING btree ("owner_id","angle");--> statement-breakpoint
CREATE INDEX "reminders_vehicle_id_created_at_id_index" ON "reminders" USING btree ("vehicle_id","created_at","id");--> statement-breakpoint
CREATE INDEX "shifts_fleet_id_effective_start_at_id_index" ON "shifts" USING btree ("fleet_id","effective_start_at","id");--> statement-breakpoint
CREATE INDEX "shifts_driver_id_effective_start_at_id_index" ON "shifts" USING btree ("driver_id","effective_start_at","id");--> statement-breakpoint
CREATE INDEX "shifts_vehicle_id_effective_start_at_id_index" ON "shifts" USING btree ("vehicle_id","effective_start_at","id");--> statement-breakpoint
CREATE INDEX "shifts_driver_id_effective_end_at_index" ON "shifts" USING btree ("driver_id","effective_end_at");--> statement-breakpoint
CREATE INDEX "shifts_vehicle_id_effective_end_at_index" ON "shifts" USING btree ("vehicle_id","effective_end_at");--> statement-breakpoint
CREATE INDEX "shifts_active_index" ON "shifts" USING btree ("fleet_id","effective_start_at","id") WHERE "shifts"."state" = 'active';--> statement-breakpoint
CREATE INDEX "shifts_active_vehicle_index" ON "shifts" USING btree ("vehicle_id") WHERE "shifts"."state" = 'active';--> statement-breakpoint
CREATE INDEX "shifts_review_index" ON "shifts" USING btree ("fleet_id","effective_start_at","id") WHERE "shifts"."review_reason" is not null;--> statement-breakpoint
CREATE INDEX "proofs_stop_id_index" ON "proofs" USING btree ("stop_id");--> statement-breakpoint
CREATE INDEX "stops_job_id_sequence_index" ON "stops" USING btree ("job_id","sequence");--> statement-breakpoint
CREATE INDEX "tips_fleet_id_sent_at_id_index" ON "tips" USING btree ("fleet_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "tips_driver_id_sent_at_id_index" ON "tips" USING btree ("driver_id","sent_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_fleet_id_qr_code_index" ON "vehicles" USING btree ("fleet_id","qr_code");--> statement-breakpoint
CREATE INDEX "vehicles_fleet_id_created_at_id_index" ON "vehicles" USING btree ("fleet_id","created_at","id");--> statement-breakpoint
CREATE INDEX "webhooks_fleet_id_index" ON "webhooks" USING btree ("fleet_id");