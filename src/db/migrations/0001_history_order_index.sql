DROP INDEX `calculations_by_date`;--> statement-breakpoint
CREATE INDEX `calculations_by_date` ON `calculations` (`created_at`,"product_key" desc,`source_id`,`comparison_group_id`) WHERE deleted = 0;