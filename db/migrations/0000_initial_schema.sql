CREATE TABLE `materials` (
	`id` text PRIMARY KEY NOT NULL,
	`content_json` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`content_json` text NOT NULL,
	`font` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `print_job_bitmaps` (
	`job_id` integer PRIMARY KEY NOT NULL,
	`bytes` blob NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `print_jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `print_jobs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`title` text NOT NULL,
	`source_type` text NOT NULL,
	`part_index` integer NOT NULL,
	`part_count` integer NOT NULL,
	`width_px` integer NOT NULL,
	`height_px` integer NOT NULL,
	`density` integer NOT NULL,
	`copy_count` integer NOT NULL,
	`completed_copy_count` integer DEFAULT 0 NOT NULL,
	`disconnect_count` integer DEFAULT 0 NOT NULL,
	`status` text DEFAULT 'queued' NOT NULL,
	`error` text,
	`is_confirmed` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `review_logs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`question_id` text NOT NULL,
	`reviewed_at` integer NOT NULL,
	`review_date` text NOT NULL,
	`result` text NOT NULL,
	`mastery_change` integer NOT NULL,
	`previous_mastery` integer NOT NULL,
	`previous_next_review_at` text NOT NULL,
	FOREIGN KEY (`question_id`) REFERENCES `wrong_questions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `review_logs_question_id` ON `review_logs` (`question_id`);--> statement-breakpoint
CREATE INDEX `review_logs_review_date` ON `review_logs` (`review_date`,`mastery_change`,`previous_next_review_at`);--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`fields` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `word_progress` (
	`book_id` text NOT NULL,
	`term` text NOT NULL,
	`learned_at` text NOT NULL,
	PRIMARY KEY(`book_id`, `term`)
);
--> statement-breakpoint
CREATE TABLE `wrong_questions` (
	`id` text PRIMARY KEY NOT NULL,
	`subject` text NOT NULL,
	`grade` integer NOT NULL,
	`clean_copy_source` text NOT NULL,
	`text` text NOT NULL,
	`text_format` text NOT NULL,
	`photo_path` text,
	`page_settings` text,
	`thumbnail_path` text,
	`bank_question_id` text,
	`figure_path` text,
	`figure_is_missing` integer DEFAULT false NOT NULL,
	`answer_text` text,
	`answer_format` text DEFAULT 'plain' NOT NULL,
	`answer_photo_path` text,
	`analysis_text` text,
	`tags` text NOT NULL,
	`reason` text NOT NULL,
	`mastery` integer DEFAULT 0 NOT NULL,
	`next_review_at` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `wrong_questions_created_at` ON `wrong_questions` (`created_at`);--> statement-breakpoint
CREATE INDEX `wrong_questions_next_review_at` ON `wrong_questions` (`next_review_at`,`created_at`);