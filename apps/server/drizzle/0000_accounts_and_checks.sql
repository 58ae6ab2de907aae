CREATE TYPE "public"."check_stage" AS ENUM('reading', 'scoring');--> statement-breakpoint
CREATE TYPE "public"."check_status" AS ENUM('pending', 'scored', 'failed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."decision" AS ENUM('none', 'opened', 'skipped', 'saved');--> statement-breakpoint
CREATE TYPE "public"."input_kind" AS ENUM('url', 'image');--> statement-breakpoint
CREATE TYPE "public"."scorer_name" AS ENUM('built_in', 'language_model');--> statement-breakpoint
CREATE TYPE "public"."source_type" AS ENUM('video', 'short', 'article', 'social', 'image', 'other');--> statement-breakpoint
CREATE TYPE "public"."verdict" AS ENUM('worth_it', 'maybe_later', 'skip_it');--> statement-breakpoint
CREATE TYPE "public"."goal_type" AS ENUM('max_low_opens_daily', 'min_avg_weekly');--> statement-breakpoint
CREATE TYPE "public"."feeling" AS ENUM('worth_it', 'neutral', 'regret');--> statement-breakpoint
CREATE TABLE "checks" (
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"input_kind" "input_kind" NOT NULL,
	"url" text,
	"link_key" text,
	"host" text,
	"source_type" "source_type" NOT NULL,
	"title" text,
	"search_title" text DEFAULT '' NOT NULL,
	"has_thumbnail" boolean DEFAULT false NOT NULL,
	"status" "check_status" NOT NULL,
	"stage" "check_stage",
	"local_date" date,
	"value" smallint,
	"bait" smallint,
	"cost" smallint,
	"score" smallint,
	"verdict" "verdict",
	"value_reason" text,
	"bait_reason" text,
	"cost_reason" text,
	"scorer" "scorer_name",
	"decision" "decision" DEFAULT 'none' NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"opened_at" timestamp (3) with time zone,
	"error_code" text,
	"error_message" text,
	"version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "checks_id_user_id_pk" PRIMARY KEY("id","user_id"),
	CONSTRAINT "checks_levels" CHECK (least(value, bait, cost, score) >= 0 and greatest(value, bait, cost, score) <= 100),
	CONSTRAINT "checks_scored_is_whole" CHECK (status <> 'scored' or num_nulls(title, value, bait, cost, score, verdict, value_reason, bait_reason, cost_reason) = 0)
);
--> statement-breakpoint
CREATE TABLE "daily_usage" (
	"user_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "daily_usage_user_id_local_date_pk" PRIMARY KEY("user_id","local_date"),
	CONSTRAINT "daily_usage_count" CHECK ("daily_usage"."count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "deleted_checks" (
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"deleted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "deleted_checks_id_user_id_pk" PRIMARY KEY("id","user_id")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "goal_type" NOT NULL,
	"target" smallint NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "goals_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "goals_target" CHECK ("goals"."target" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"plus_expires_at" timestamp (3) with time zone,
	"lapse_cleared_at" timestamp (3) with time zone,
	"timezone" text,
	"next_timezone" text,
	"next_timezone_from" date,
	"sync_version" integer DEFAULT 0 NOT NULL,
	"sync_floor" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reflections" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"check_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"feeling" "feeling" NOT NULL,
	"rating" smallint NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"reflected_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reflections_check_id_user_id_pk" PRIMARY KEY("check_id","user_id"),
	CONSTRAINT "reflections_rating" CHECK (rating between 1 and 5),
	CONSTRAINT "reflections_note" CHECK (char_length(note) <= 280)
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" smallint DEFAULT 0 NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thumbnails" (
	"check_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"image" "bytea",
	CONSTRAINT "thumbnails_check_id_user_id_pk" PRIMARY KEY("check_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "checks" ADD CONSTRAINT "checks_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_usage" ADD CONSTRAINT "daily_usage_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_checks" ADD CONSTRAINT "deleted_checks_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reflections" ADD CONSTRAINT "reflections_check" FOREIGN KEY ("check_id","user_id") REFERENCES "public"."checks"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thumbnails" ADD CONSTRAINT "thumbnails_check" FOREIGN KEY ("check_id","user_id") REFERENCES "public"."checks"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "checks_history" ON "checks" USING btree ("user_id","status","created_at","id","decision","search_title");--> statement-breakpoint
CREATE INDEX "checks_changes" ON "checks" USING btree ("user_id","version") WHERE "checks"."version" > 0;--> statement-breakpoint
CREATE INDEX "checks_age" ON "checks" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "deleted_checks_changes" ON "deleted_checks" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "deleted_checks_age" ON "deleted_checks" USING btree ("deleted_at");--> statement-breakpoint
CREATE INDEX "profiles_plus_expiry" ON "profiles" USING btree ("plus_expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry" ON "sessions" USING btree ("expires_at");