CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`title` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `memory_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`kind` text NOT NULL,
	`text` text NOT NULL,
	`created_at` text NOT NULL,
	`categories` text NOT NULL,
	`message_id` text
);
--> statement-breakpoint
CREATE INDEX `memory_items_by_created_at` ON `memory_items` (`created_at`);--> statement-breakpoint
CREATE INDEX `memory_items_by_message` ON `memory_items` (`message_id`);--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`conversation_id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	`categories` text NOT NULL,
	`hostname` text,
	`failure` text,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `messages_by_conversation` ON `messages` (`conversation_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `messages_by_created_at` ON `messages` (`created_at`);--> statement-breakpoint
CREATE TABLE `suggestion_cards` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`message_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`compound_id` text NOT NULL,
	`base_version_id` text NOT NULL,
	`payload` text NOT NULL,
	`state` text NOT NULL,
	FOREIGN KEY (`message_id`) REFERENCES `messages`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`compound_id`) REFERENCES `compounds`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `suggestion_cards_by_message` ON `suggestion_cards` (`message_id`);--> statement-breakpoint
CREATE TABLE `biometrics` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`type` text NOT NULL,
	`value` real,
	`unit` text,
	`systolic` real,
	`diastolic` real,
	`text` text,
	`recorded_at` text NOT NULL,
	`local_date` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `biometrics_by_type` ON `biometrics` (`type`,`recorded_at`,`value`,`unit`,`systolic`,`diastolic`);--> statement-breakpoint
CREATE INDEX `biometrics_by_local_date` ON `biometrics` (`local_date`,`recorded_at`);--> statement-breakpoint
CREATE TABLE `compound_merges` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`first_compound_id` text NOT NULL,
	`second_compound_id` text NOT NULL,
	`is_merged` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `compounds` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`default_dose_micros` integer NOT NULL,
	`route` text,
	`color` text NOT NULL,
	`notes` text,
	`is_archived` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dose_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`compound_id` text NOT NULL,
	`schedule_version_id` text,
	`scheduled_date` text,
	`slot` text,
	`is_extra` integer NOT NULL,
	`taken_at` text NOT NULL,
	`local_date` text NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`amount_micros` integer NOT NULL,
	`unit` text NOT NULL,
	`status` text NOT NULL,
	`site` text,
	`note` text,
	`is_imported` integer NOT NULL,
	`deductions` text NOT NULL,
	FOREIGN KEY (`compound_id`) REFERENCES `compounds`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `dose_logs_by_compound` ON `dose_logs` (`compound_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_local_date` ON `dose_logs` (`local_date`,`taken_at`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_scheduled_date` ON `dose_logs` (`scheduled_date`);--> statement-breakpoint
CREATE INDEX `dose_logs_by_site` ON `dose_logs` (`site`,`taken_at`);--> statement-breakpoint
CREATE TABLE `lab_marker_aliases` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`printed_name` text NOT NULL,
	`display_name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lab_markers` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`report_id` text NOT NULL,
	`row_index` integer NOT NULL,
	`name` text NOT NULL,
	`value_text` text NOT NULL,
	`value` real,
	`comparator` text,
	`unit` text NOT NULL,
	`range_text` text NOT NULL,
	`range_index` integer,
	`ref_low` real,
	`ref_high` real,
	`printed_flag` text,
	`flag` text NOT NULL,
	`kind` text NOT NULL,
	FOREIGN KEY (`report_id`) REFERENCES `lab_reports`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `lab_markers_by_report` ON `lab_markers` (`report_id`,`row_index`);--> statement-breakpoint
CREATE INDEX `lab_markers_by_name` ON `lab_markers` (`name`,`kind`,`report_id`);--> statement-breakpoint
CREATE TABLE `lab_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`date` text NOT NULL,
	`collected_at` text,
	`utc_offset_minutes` integer,
	`source` text NOT NULL,
	`lab_name` text,
	`decimal_separator` text NOT NULL,
	`file_paths` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `lab_reports_by_date` ON `lab_reports` (`date`);--> statement-breakpoint
CREATE TABLE `lock_periods` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`compound_id` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	FOREIGN KEY (`compound_id`) REFERENCES `compounds`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `schedule_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`compound_id` text NOT NULL,
	`type` text NOT NULL,
	`weekdays` text,
	`slots_by_weekday` text,
	`every_n` integer,
	`on_days` integer,
	`off_days` integer,
	`run_days` integer,
	`start_date` text NOT NULL,
	`end_date` text,
	`slots` text NOT NULL,
	`slot_times` text NOT NULL,
	`dose_micros` integer NOT NULL,
	`is_paused` integer NOT NULL,
	`effective_date` text NOT NULL,
	`valid_from` text NOT NULL,
	`valid_to` text,
	FOREIGN KEY (`compound_id`) REFERENCES `compounds`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `schedule_versions_by_compound` ON `schedule_versions` (`compound_id`,`effective_date`,`valid_from`);--> statement-breakpoint
CREATE INDEX `schedule_pauses_by_compound` ON `schedule_versions` (`compound_id`,`valid_to`,`effective_date`) WHERE is_paused;--> statement-breakpoint
CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`name` text NOT NULL,
	`is_in_rotation` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_authors` (
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`device_id` text NOT NULL,
	PRIMARY KEY(`table_name`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `sync_files` (
	`file_key` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`device_id` text,
	`device_name` text,
	`written_at` text,
	`attachment_name` text
);
--> statement-breakpoint
CREATE TABLE `sync_outbox` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`table_name` text NOT NULL,
	`record_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_pending_changes` (
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`awaited_table_name` text NOT NULL,
	`awaited_record_id` text NOT NULL,
	`waiting_since` text NOT NULL,
	`change` text NOT NULL,
	PRIMARY KEY(`table_name`, `record_id`)
);
--> statement-breakpoint
CREATE INDEX `sync_pending_changes_by_awaited` ON `sync_pending_changes` (`awaited_table_name`,`awaited_record_id`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`device_id` text PRIMARY KEY NOT NULL,
	`installation_id` text NOT NULL,
	`next_sequence` integer NOT NULL,
	`directory_handle` text,
	`directory_name` text,
	`needs_snapshot` integer NOT NULL,
	`snapshot_stale_since` text,
	`last_sync_at` text,
	`problem` text
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`table_name`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `vial_balances` (
	`vial_id` text PRIMARY KEY NOT NULL,
	`compound_id` text NOT NULL,
	`state` text NOT NULL,
	`remaining_micros` integer NOT NULL,
	`first_used_date` text,
	`last_used_at` text,
	`last_moved_at` text,
	`last_moved_date` text
);
--> statement-breakpoint
CREATE INDEX `vial_balances_by_state` ON `vial_balances` (`compound_id`,`state`,`last_moved_at`);--> statement-breakpoint
CREATE INDEX `vial_balances_by_last_use` ON `vial_balances` (`compound_id`,`last_used_at`,`vial_id`);--> statement-breakpoint
CREATE TABLE `vial_deductions` (
	`dose_log_id` text NOT NULL,
	`vial_id` text NOT NULL,
	`compound_id` text NOT NULL,
	`amount_micros` integer NOT NULL,
	`drawn_at` text NOT NULL,
	`local_date` text NOT NULL,
	PRIMARY KEY(`dose_log_id`, `vial_id`)
);
--> statement-breakpoint
CREATE INDEX `vial_deductions_by_vial` ON `vial_deductions` (`vial_id`);--> statement-breakpoint
CREATE TABLE `vial_events` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`vial_id` text NOT NULL,
	`type` text NOT NULL,
	`occurred_at` text NOT NULL,
	`local_date` text NOT NULL,
	`balance_micros` integer
);
--> statement-breakpoint
CREATE INDEX `vial_events_by_vial` ON `vial_events` (`vial_id`);--> statement-breakpoint
CREATE TABLE `vials` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`compound_id` text NOT NULL,
	`total_micros` integer NOT NULL,
	`low_threshold_micros` integer NOT NULL,
	`lot_number` text,
	`opened_date` text,
	`expiry_date` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`compound_id`) REFERENCES `compounds`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `vials_by_compound` ON `vials` (`compound_id`);