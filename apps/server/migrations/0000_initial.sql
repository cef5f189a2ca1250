CREATE TABLE "airline_capabilities" (
	"airline_url" text PRIMARY KEY NOT NULL,
	"capabilities" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_secrets" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"spent_at" timestamptz
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"created_at" timestamptz NOT NULL,
	"refreshed_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signing_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"secret" text NOT NULL,
	"valid_until" timestamptz
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_verified_at" timestamptz,
	"password_hash" text NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"phone" text,
	"language" text DEFAULT 'en' NOT NULL,
	"push_enabled" boolean DEFAULT true NOT NULL,
	"demo" boolean DEFAULT false NOT NULL,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alert_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"muted" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "alerts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"words" jsonb NOT NULL,
	"link" text NOT NULL,
	"flight_id" text,
	"user_id" uuid,
	"urgency" text NOT NULL,
	"collapse_key" text NOT NULL,
	"created_at" timestamptz NOT NULL,
	"expires_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_in_reminders" (
	"trip_id" uuid NOT NULL,
	"segment_id" text NOT NULL,
	CONSTRAINT "check_in_reminders_trip_id_segment_id_pk" PRIMARY KEY("trip_id","segment_id")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"token" text NOT NULL,
	"registered_at" timestamptz NOT NULL,
	CONSTRAINT "device_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "flight_announcements" (
	"flight_id" text PRIMARY KEY NOT NULL,
	"departure" timestamptz,
	"check_in_open" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"user_id" uuid NOT NULL,
	"alert_id" bigint NOT NULL,
	"trip_id" uuid,
	"segment_id" text,
	"read" boolean DEFAULT false NOT NULL,
	CONSTRAINT "notifications_user_id_alert_id_pk" PRIMARY KEY("user_id","alert_id")
);
--> statement-breakpoint
CREATE TABLE "web_push_keys" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"public_key" text NOT NULL,
	"private_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "booking_records" (
	"booking_id" text PRIMARY KEY NOT NULL,
	"secret" text NOT NULL,
	"booking" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "booking_views" (
	"booking_id" text NOT NULL,
	"verified" boolean NOT NULL,
	"json" text NOT NULL,
	CONSTRAINT "booking_views_booking_id_verified_pk" PRIMARY KEY("booking_id","verified")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" text PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"revision" integer NOT NULL,
	"status" text NOT NULL,
	"contact_email" text,
	"departs_at" timestamptz NOT NULL,
	"completes_at" timestamptz NOT NULL,
	"updated_at" timestamptz NOT NULL,
	"view_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "segments" (
	"id" text NOT NULL,
	"booking_id" text NOT NULL,
	"flight_id" text NOT NULL,
	"held" boolean NOT NULL,
	CONSTRAINT "segments_booking_id_id_pk" PRIMARY KEY("booking_id","id")
);
--> statement-breakpoint
CREATE TABLE "auto_check_ins" (
	"trip_id" uuid NOT NULL,
	"segment_id" text NOT NULL,
	"state" text NOT NULL,
	"queued_at" timestamptz NOT NULL,
	CONSTRAINT "auto_check_ins_trip_id_segment_id_pk" PRIMARY KEY("trip_id","segment_id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"trip_id" uuid,
	"kind" text NOT NULL,
	"request_hash" text NOT NULL,
	"status" text DEFAULT 'created' NOT NULL,
	"payment_status" text DEFAULT 'not_started' NOT NULL,
	"failure" text,
	"lines" jsonb,
	"total_minor" bigint NOT NULL,
	"expected_total_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"hold_expires_at" timestamptz NOT NULL,
	"payment_intent_id" text,
	"payment_method" text,
	"challenge_url" text,
	"booking_id" text,
	"booking_ref" text,
	"settle_at" timestamptz,
	"created_at" timestamptz NOT NULL,
	"attempted_at" timestamptz,
	"paid_at" timestamptz
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "announcements_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"flight_id" text NOT NULL,
	"kind" text NOT NULL,
	"time" text NOT NULL,
	"cause" text NOT NULL,
	"announced_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disruption_mails" (
	"booking_id" text NOT NULL,
	"topic" text NOT NULL,
	CONSTRAINT "disruption_mails_booking_id_topic_pk" PRIMARY KEY("booking_id","topic")
);
--> statement-breakpoint
CREATE TABLE "trip_codes" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pass_links" (
	"token" text PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"serial" text NOT NULL,
	CONSTRAINT "pass_links_trip_serial" UNIQUE("trip_id","serial")
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"category" text,
	"text" text NOT NULL,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flights" (
	"id" text PRIMARY KEY NOT NULL,
	"flight_number" text NOT NULL,
	"date" date NOT NULL,
	"origin" text NOT NULL,
	"destination" text NOT NULL,
	"sched_dep" timestamptz NOT NULL,
	"expected_arrival" timestamptz NOT NULL,
	"record" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "airport_boards" (
	"airport" text PRIMARY KEY NOT NULL,
	"asked_at" timestamptz NOT NULL,
	"reports" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "poll_cursors" (
	"name" text PRIMARY KEY NOT NULL,
	"cursor" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_passengers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"date_of_birth" date NOT NULL,
	CONSTRAINT "saved_passengers_person" UNIQUE("user_id","first_name","last_name","date_of_birth")
);
--> statement-breakpoint
CREATE TABLE "flight_watches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"flight_id" text NOT NULL,
	CONSTRAINT "flight_watches_flight_user" UNIQUE("flight_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"booking_id" text NOT NULL,
	"source" text NOT NULL,
	"proven" boolean NOT NULL,
	"auto_check_in" boolean DEFAULT false NOT NULL,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "trips_user_booking" UNIQUE("user_id","booking_id")
);
--> statement-breakpoint
CREATE TABLE "apple_passes" (
	"serial" text PRIMARY KEY NOT NULL,
	"booking_id" text NOT NULL,
	"authentication_token" text NOT NULL,
	"content_hash" text NOT NULL,
	"modified_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "apple_registrations" (
	"device_id" text NOT NULL,
	"serial" text NOT NULL,
	"push_token" text NOT NULL,
	"update_tag" bigint,
	"registered_at" timestamptz NOT NULL,
	CONSTRAINT "apple_registrations_device_id_serial_pk" PRIMARY KEY("device_id","serial")
);
--> statement-breakpoint
CREATE TABLE "google_passes" (
	"serial" text PRIMARY KEY NOT NULL,
	"booking_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "email_secrets" ADD CONSTRAINT "email_secrets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "alert_settings" ADD CONSTRAINT "alert_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "check_in_reminders" ADD CONSTRAINT "check_in_reminders_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "flight_announcements" ADD CONSTRAINT "flight_announcements_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "booking_records" ADD CONSTRAINT "booking_records_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "booking_views" ADD CONSTRAINT "booking_views_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "segments" ADD CONSTRAINT "segments_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "segments" ADD CONSTRAINT "segments_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "auto_check_ins" ADD CONSTRAINT "auto_check_ins_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "disruption_mails" ADD CONSTRAINT "disruption_mails_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "trip_codes" ADD CONSTRAINT "trip_codes_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "pass_links" ADD CONSTRAINT "pass_links_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "saved_passengers" ADD CONSTRAINT "saved_passengers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "flight_watches" ADD CONSTRAINT "flight_watches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "flight_watches" ADD CONSTRAINT "flight_watches_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "apple_passes" ADD CONSTRAINT "apple_passes_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "apple_registrations" ADD CONSTRAINT "apple_registrations_serial_apple_passes_serial_fk" FOREIGN KEY ("serial") REFERENCES "public"."apple_passes"("serial") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "google_passes" ADD CONSTRAINT "google_passes_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "email_secrets_user_id_index" ON "email_secrets" USING btree ("user_id");
--> statement-breakpoint
CREATE INDEX "email_secrets_expires_at_index" ON "email_secrets" USING btree ("expires_at");
--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_generation_index" ON "refresh_tokens" USING btree ("session_id","generation");
--> statement-breakpoint
CREATE INDEX "refresh_tokens_spent_at_index" ON "refresh_tokens" USING btree ("spent_at");
--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");
--> statement-breakpoint
CREATE INDEX "sessions_refreshed_at_index" ON "sessions" USING btree ("refreshed_at");
--> statement-breakpoint
CREATE INDEX "users_demo_index" ON "users" USING btree ("demo") WHERE "users"."demo";
--> statement-breakpoint
CREATE INDEX "alerts_collapse_key_id_index" ON "alerts" USING btree ("collapse_key","id");
--> statement-breakpoint
CREATE INDEX "alerts_created_at_index" ON "alerts" USING btree ("created_at");
--> statement-breakpoint
CREATE INDEX "alerts_user_id_index" ON "alerts" USING btree ("user_id") WHERE user_id is not null;
--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");
--> statement-breakpoint
CREATE INDEX "device_tokens_session_id_index" ON "device_tokens" USING btree ("session_id");
--> statement-breakpoint
CREATE INDEX "notifications_alert_id_index" ON "notifications" USING brin ("alert_id");
--> statement-breakpoint
CREATE INDEX "bookings_completes_at_index" ON "bookings" USING btree ("completes_at");
--> statement-breakpoint
CREATE INDEX "segments_flight_id_index" ON "segments" USING btree ("flight_id");
--> statement-breakpoint
CREATE INDEX "orders_user_id_created_at_index" ON "orders" USING btree ("user_id","created_at");
--> statement-breakpoint
CREATE INDEX "orders_trip_id_index" ON "orders" USING btree ("trip_id");
--> statement-breakpoint
CREATE INDEX "orders_settle_at_index" ON "orders" USING btree ("settle_at") WHERE "orders"."settle_at" is not null;
--> statement-breakpoint
CREATE INDEX "orders_never_charged" ON "orders" USING btree ("created_at") WHERE "orders"."failure" <> 'refunded';
--> statement-breakpoint
CREATE INDEX "announcements_flight_id_index" ON "announcements" USING btree ("flight_id");
--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");
--> statement-breakpoint
CREATE INDEX "flights_date_flight_number_index" ON "flights" USING btree ("date","flight_number");
--> statement-breakpoint
CREATE INDEX "flights_sched_dep_index" ON "flights" USING btree ("sched_dep");
--> statement-breakpoint
CREATE INDEX "flights_expected_arrival_index" ON "flights" USING btree ("expected_arrival");
--> statement-breakpoint
CREATE INDEX "flight_watches_user_id_index" ON "flight_watches" USING btree ("user_id");
--> statement-breakpoint
CREATE INDEX "trips_booking_id_index" ON "trips" USING btree ("booking_id");
--> statement-breakpoint
CREATE INDEX "apple_passes_booking_id_index" ON "apple_passes" USING btree ("booking_id");
--> statement-breakpoint
CREATE INDEX "apple_registrations_serial_index" ON "apple_registrations" USING btree ("serial");
--> statement-breakpoint
CREATE INDEX "apple_registrations_push_token_index" ON "apple_registrations" USING btree ("push_token");
--> statement-breakpoint
CREATE INDEX "google_passes_booking_id_index" ON "google_passes" USING btree ("booking_id");
