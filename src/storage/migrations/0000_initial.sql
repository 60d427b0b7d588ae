CREATE TABLE `backup_state` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`recovery_code` text,
	`last_backup_on` text,
	`prompt_dismissed_on` text
);
--> statement-breakpoint
CREATE TABLE `device_state` (
	`device_id` text PRIMARY KEY NOT NULL,
	`latest_timestamp` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `diet_profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`name` text,
	`diets` text,
	`allergens` text
);
--> statement-breakpoint
CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`home_id` text NOT NULL,
	`monthly_kurus` integer,
	FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`home_id` text NOT NULL,
	`date` text NOT NULL,
	`amount_kurus` integer NOT NULL,
	`category` text NOT NULL,
	`merchant_name` text,
	`note` text,
	`source` text NOT NULL,
	`receipt_time` text,
	`receipt_number` text,
	`items` text NOT NULL,
	FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `expenses_by_date` ON `expenses` (`home_id`,`is_deleted`,`date`,`amount_kurus`);--> statement-breakpoint
CREATE TABLE `item_category_corrections` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`category` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `food_log_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`date` text NOT NULL,
	`meal` text NOT NULL,
	`stock_action_id` text,
	`food_key` text NOT NULL,
	`product_id` text,
	`name` text NOT NULL,
	`nutrient_source` text NOT NULL,
	`per_100` text NOT NULL,
	`unit_sizes` text NOT NULL,
	`nutri_score` text,
	`nova_group` integer,
	`amount_milli` integer NOT NULL,
	`unit` text NOT NULL,
	`nutrients` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `food_log_entries_by_date` ON `food_log_entries` (`is_deleted`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `food_log_entries_by_product` ON `food_log_entries` (`product_id`,`is_deleted`);--> statement-breakpoint
CREATE TABLE `homes` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_contributions` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`contribution` text NOT NULL,
	`failed_attempt_count` integer NOT NULL,
	`next_attempt_at_ms` integer,
	`last_failure` text
);
--> statement-breakpoint
CREATE TABLE `pending_lookups` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`failed_attempt_count` integer NOT NULL,
	`next_attempt_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `product_corrections` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`name` text,
	`brand` text,
	`category` text,
	`package_size` text,
	`grams_per_piece` real,
	`allergens` text,
	`traces` text,
	`ingredients_text` text,
	`per_100` text,
	`dismissed_allergens` text,
	`dismissed_traces` text
);
--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`barcode` text,
	`generic_food_id` text,
	`unit` text,
	`nutri_score` text,
	`calculated_nutri_score` text,
	`nova_group` integer,
	`name` text,
	`brand` text,
	`category` text,
	`package_size` text,
	`grams_per_piece` real,
	`allergens` text,
	`traces` text,
	`ingredients_text` text,
	`per_100` text,
	`category_tags` text,
	`diet_tags` text,
	`fetched_at_ms` integer,
	`last_package_size` text,
	`usual_outcome` text
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`height_cm` real NOT NULL,
	`weight_kg` real NOT NULL,
	`age` integer NOT NULL,
	`sex` text NOT NULL,
	`goal` text NOT NULL,
	`activity` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`active_home_id` text,
	`reminder_days` integer,
	`reminder_minute_of_day` integer
);
--> statement-breakpoint
CREATE TABLE `home_products` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`home_id` text NOT NULL,
	`product_id` text NOT NULL,
	`version_hash` integer NOT NULL,
	FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `home_shares` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`home_id` text NOT NULL,
	`pairing_code` text NOT NULL,
	`version_vector` text NOT NULL,
	`last_sent_at_ms` integer,
	`last_received_at_ms` integer,
	FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `shopping_items` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`home_id` text NOT NULL,
	`product_id` text NOT NULL,
	`generic_food_id` text,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`amount` text,
	`note` text,
	`automatic_reason` text,
	`is_checked` integer,
	`dismissed_timestamp` text,
	FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `shopping_items_by_home` ON `shopping_items` (`home_id`,`is_deleted`);--> statement-breakpoint
CREATE INDEX `shopping_items_by_product` ON `shopping_items` (`product_id`,`home_id`);--> statement-breakpoint
CREATE TABLE `package_balances` (
	`package_id` text PRIMARY KEY NOT NULL,
	`home_id` text NOT NULL,
	`product_id` text NOT NULL,
	`remaining_milli` integer NOT NULL,
	`status` text NOT NULL,
	`ended_on` text,
	`effective_expiry` text,
	FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `package_balances_by_product` ON `package_balances` (`home_id`,`product_id`,`ended_on`);--> statement-breakpoint
CREATE TABLE `stock_movements` (
	`package_id` text NOT NULL,
	`event_timestamp` text NOT NULL,
	`home_id` text NOT NULL,
	`product_id` text NOT NULL,
	`action_id` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`amount_milli` integer NOT NULL,
	`remaining_milli` integer NOT NULL,
	`previous_known_on` text,
	PRIMARY KEY(`package_id`, `event_timestamp`),
	FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `stock_movements_by_product` ON `stock_movements` (`home_id`,`product_id`,`event_timestamp`);--> statement-breakpoint
CREATE INDEX `stock_movements_by_date` ON `stock_movements` (`home_id`,`product_id`,`date`);--> statement-breakpoint
CREATE INDEX `stock_movements_by_kind` ON `stock_movements` (`home_id`,`kind`,`date`);--> statement-breakpoint
CREATE TABLE `stock_summaries` (
	`home_id` text NOT NULL,
	`product_id` text NOT NULL,
	`status` text NOT NULL,
	`checksum` integer NOT NULL,
	`recent_stock` text NOT NULL,
	`last_moved_on` text,
	`last_checked_on` text,
	`purchase_cycle` text,
	PRIMARY KEY(`home_id`, `product_id`),
	FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `stock_summaries_by_status` ON `stock_summaries` (`home_id`,`status`,`product_id`,`checksum`);--> statement-breakpoint
CREATE TABLE `packages` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`home_id` text NOT NULL,
	`product_id` text NOT NULL,
	`unit` text NOT NULL,
	`initial_milli` integer NOT NULL,
	`expiry` text,
	`price_kurus` integer,
	`purchased_on` text NOT NULL,
	`placement` text,
	`opening` text,
	`freezing` text,
	`thawing` text,
	FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `packages_by_product` ON `packages` (`product_id`,`home_id`,`created_timestamp`);--> statement-breakpoint
CREATE INDEX `packages_by_purchase_date` ON `packages` (`product_id`,`home_id`,`purchased_on`);--> statement-breakpoint
CREATE INDEX `priced_packages_by_date` ON `packages` (`product_id`,`home_id`,`purchased_on`,`created_timestamp`) WHERE "packages"."price_kurus" is not null;--> statement-breakpoint
CREATE TABLE `stock_events` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`home_id` text NOT NULL,
	`product_id` text NOT NULL,
	`package_id` text NOT NULL,
	`action_id` text NOT NULL,
	`kind` text NOT NULL,
	`operation` text NOT NULL,
	`amount_milli` integer NOT NULL,
	`date` text NOT NULL,
	FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `stock_events_by_product` ON `stock_events` (`home_id`,`product_id`,`created_timestamp`);--> statement-breakpoint
CREATE TABLE `package_sources` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`home_id` text NOT NULL,
	`sources` text NOT NULL,
	`reported_on` text NOT NULL,
	FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `product_aliases` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`product_id` text NOT NULL,
	`size` text,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `scan_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`created_timestamp` text NOT NULL,
	`field_timestamps` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`home_id` text NOT NULL,
	`product_id` text NOT NULL,
	`barcode` text NOT NULL,
	`scanned_timestamp` text NOT NULL,
	`scanned_on` text NOT NULL,
	`size` text,
	`grams_per_piece` real,
	`package_count` integer NOT NULL,
	`expiry` text,
	`uses_estimate` integer NOT NULL,
	`is_separate_purchase` integer NOT NULL,
	FOREIGN KEY (`home_id`) REFERENCES `homes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`product_id`) REFERENCES `products`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `scan_drafts_by_home` ON `scan_drafts` (`home_id`,`is_deleted`);