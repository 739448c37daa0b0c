CREATE TYPE "public"."subject" AS ENUM('math', 'chinese', 'english', 'physics', 'chemistry', 'biology', 'history', 'geography', 'politics');--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"event_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" text PRIMARY KEY NOT NULL,
	"ordinal" integer GENERATED ALWAYS AS IDENTITY (sequence name "questions_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"source" text NOT NULL,
	"subject" "subject" NOT NULL,
	"grade" integer NOT NULL,
	"stem" text NOT NULL,
	"answer" text NOT NULL,
	"analysis" text NOT NULL,
	"figure" "bytea",
	"figure_media_type" text,
	"figure_is_missing" boolean NOT NULL,
	"search_text" text NOT NULL,
	"search_terms" integer[] NOT NULL,
	CONSTRAINT "questions_ordinal_unique" UNIQUE("ordinal")
);
--> statement-breakpoint
CREATE TABLE "search_postings" (
	"term" integer NOT NULL,
	"subject" "subject" NOT NULL,
	"question_count" integer GENERATED ALWAYS AS (cardinality(ordinals)) STORED,
	"ordinals" integer[] NOT NULL,
	CONSTRAINT "search_postings_term_subject_pk" PRIMARY KEY("term","subject")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");