CREATE TYPE "public"."paper_type" AS ENUM('unit', 'midterm', 'final');--> statement-breakpoint
CREATE TYPE "public"."term" AS ENUM('1', '2');--> statement-breakpoint
CREATE TABLE "papers" (
	"id" text PRIMARY KEY NOT NULL,
	"grade" integer NOT NULL,
	"subject" "subject" NOT NULL,
	"term" "term" NOT NULL,
	"type" "paper_type" NOT NULL,
	"title" text NOT NULL,
	"page_count" integer NOT NULL,
	"pdf" "bytea" NOT NULL,
	"pdf_hash" text GENERATED ALWAYS AS (md5(pdf)) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX "papers_listing_index" ON "papers" USING btree ("grade","subject","term","type","id");