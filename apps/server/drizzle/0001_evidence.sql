CREATE TYPE "public"."basis" AS ENUM('full_text', 'preview', 'image');--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "author" text;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "minutes" integer;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "basis" "basis";--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "paywalled" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "bait_phrases" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "gist" text;