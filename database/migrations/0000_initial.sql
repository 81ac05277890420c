CREATE TABLE `alarms` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`source_id` text,
	`source_label` text NOT NULL,
	`sender` text NOT NULL,
	`body` text NOT NULL,
	`subscription_id` integer,
	`received_at` integer NOT NULL,
	`state` text NOT NULL,
	`sound_uri` text NOT NULL,
	`vibrate` integer NOT NULL,
	`override_silent` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	`expires_at` integer NOT NULL,
	`stopped_at` integer,
	`ack_at` integer,
	`ack_from` text,
	`reply_number` text,
	`reply_template` text,
	`reply_body` text,
	`reply_started_at` integer,
	`reply_finished_at` integer,
	`reply_attempts` integer NOT NULL,
	`reply_error` text,
	`repeat_interval_sec` integer,
	`max_repeat_count` integer NOT NULL,
	`repeat_count` integer NOT NULL,
	`next_repeat_at` integer,
	FOREIGN KEY (`source_id`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `alarms_id` ON `alarms` (`id`);--> statement-breakpoint
CREATE INDEX `alarms_source` ON `alarms` (`source_id`);--> statement-breakpoint
CREATE INDEX `alarms_state` ON `alarms` (`state`);--> statement-breakpoint
CREATE INDEX `alarms_active` ON `alarms` (`sequence`) WHERE state = 'sounding' OR next_repeat_at IS NOT NULL OR reply_started_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX `alarms_open` ON `alarms` (`sequence`) WHERE ack_at IS NULL;--> statement-breakpoint
CREATE INDEX `alarms_acknowledged` ON `alarms` (`sequence`) WHERE ack_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX `alarms_retention` ON `alarms` (`received_at`) WHERE ack_at IS NOT NULL;--> statement-breakpoint
CREATE TABLE `boot_record` (
	`id` integer PRIMARY KEY NOT NULL,
	`boot_id` text NOT NULL,
	`boot_time` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ignored_sms` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`source_id` text NOT NULL,
	`sender` text NOT NULL,
	`body` text NOT NULL,
	`received_at` integer NOT NULL,
	FOREIGN KEY (`source_id`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `ignored_sms_id` ON `ignored_sms` (`id`);--> statement-breakpoint
CREATE INDEX `ignored_sms_source` ON `ignored_sms` (`source_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`retention_days` integer,
	`onboarding_done` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sources` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`phone_number` text NOT NULL,
	`normalized_number` text NOT NULL,
	`sound_id` text NOT NULL,
	`sound_uri` text,
	`sound_name` text,
	`duration_sec` integer NOT NULL,
	`vibrate` integer NOT NULL,
	`override_silent` integer NOT NULL,
	`ack_number` text,
	`enabled` integer NOT NULL,
	`reply_template` text,
	`body_filter` text NOT NULL,
	`sender_patterns` text NOT NULL,
	`repeat_interval_sec` integer,
	`max_repeat_count` integer NOT NULL,
	`heartbeat_timeout_sec` integer,
	`heartbeat_due_at` integer,
	`last_sms_at` integer,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sources_label` ON `sources` (`label`);--> statement-breakpoint
CREATE UNIQUE INDEX `sources_normalized_number` ON `sources` (`normalized_number`);