CREATE TABLE `word_progress` (
	`book_id` text NOT NULL,
	`term` text NOT NULL,
	`learned_at` text NOT NULL,
	PRIMARY KEY(`book_id`, `term`)
);
