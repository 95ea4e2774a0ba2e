CREATE TABLE `calculations` (
	`id` text PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`unsent` integer NOT NULL,
	`product_name` text NOT NULL,
	`product_key` text NOT NULL,
	`product_cost` integer NOT NULL,
	`foreign_cost` text,
	`units` integer NOT NULL,
	`packaging_cost` integer NOT NULL,
	`weight_grams` integer,
	`shipping_cost` integer NOT NULL,
	`other_costs` integer NOT NULL,
	`ads_pct` real NOT NULL,
	`affiliate_pct` real NOT NULL,
	`target_kind` text NOT NULL,
	`target_value` real NOT NULL,
	`rounding` text NOT NULL,
	`source_type` text NOT NULL,
	`source_id` text,
	`snapshot_id` integer NOT NULL,
	`suggested_price` integer,
	`manual_price` integer,
	`result_price` integer NOT NULL,
	`profit` integer NOT NULL,
	`net_margin_pct` real NOT NULL,
	`comparison_group_id` text,
	`overweight_platforms` text,
	FOREIGN KEY (`snapshot_id`) REFERENCES `source_snapshots`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `calculations_by_date` ON `calculations` (`created_at`,"product_key" desc,`source_id`,`comparison_group_id`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `calculations_by_product` ON `calculations` (`product_key`,`created_at`,`source_id`,`comparison_group_id`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `calculations_by_source` ON `calculations` (`source_id`,`product_key`,`created_at`,`comparison_group_id`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `calculations_by_comparison` ON `calculations` (`comparison_group_id`) WHERE comparison_group_id is not null;--> statement-breakpoint
CREATE INDEX `calculations_by_snapshot` ON `calculations` (`snapshot_id`);--> statement-breakpoint
CREATE INDEX `calculations_unsent` ON `calculations` (`id`) WHERE unsent = 1;--> statement-breakpoint
CREATE INDEX `calculations_deleted` ON `calculations` (`updated_at`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`unsent` integer NOT NULL,
	`name` text NOT NULL,
	`badge_color` text NOT NULL,
	`fees` text NOT NULL,
	`marketplace_id` text,
	`fees_checked_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `source_snapshots` (
	`id` integer PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `source_snapshots_json_unique` ON `source_snapshots` (`json`);--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `structures` (
	`id` text PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`unsent` integer NOT NULL,
	`name` text NOT NULL,
	`badge_color` text NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
