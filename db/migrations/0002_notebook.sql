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
CREATE INDEX `review_logs_review_date` ON `review_logs` (`review_date`,`mastery_change`);--> statement-breakpoint
CREATE INDEX `wrong_questions_created_at` ON `wrong_questions` (`created_at`);--> statement-breakpoint
CREATE INDEX `wrong_questions_next_review_at` ON `wrong_questions` (`next_review_at`,`created_at`);