CREATE TABLE `sign_in_codes` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`resident_id` text NOT NULL,
	`code_hash` text NOT NULL,
	`remaining_attempts` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`resident_id`) REFERENCES `residents`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sign_in_codes_resident` ON `sign_in_codes` (`resident_id`);--> statement-breakpoint
CREATE TABLE `commands` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`resident_id` text NOT NULL,
	`device_id` text NOT NULL,
	`plan` text NOT NULL,
	`status` text NOT NULL,
	`failure_reason` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`resident_id`) REFERENCES `residents`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `commands_id` ON `commands` (`resident_id`,`id`);--> statement-breakpoint
CREATE INDEX `commands_device` ON `commands` (`device_id`);--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`unit_id` text NOT NULL,
	`discovery_id` text NOT NULL,
	`hardware_id` text NOT NULL,
	`model` text NOT NULL,
	`name` text NOT NULL,
	`profile` text NOT NULL,
	`reading` text NOT NULL,
	`connectivity` text NOT NULL,
	`has_open_command` integer DEFAULT false NOT NULL,
	`state_version` integer DEFAULT 0 NOT NULL,
	`last_update_at` integer,
	`hub_timestamp` integer,
	`lock_state_reported_at` integer,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `devices_endpoint` ON `devices` (`unit_id`,`discovery_id`);--> statement-breakpoint
CREATE TABLE `unassigned_readings` (
	`unit_id` text NOT NULL,
	`discovery_id` text NOT NULL,
	`reading` text NOT NULL,
	`reported_at` integer NOT NULL,
	PRIMARY KEY(`unit_id`, `discovery_id`)
);
--> statement-breakpoint
CREATE TABLE `broker_sessions` (
	`client_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hub_nodes` (
	`unit_id` text NOT NULL,
	`hardware_id` text NOT NULL,
	`protocol` text NOT NULL,
	`topic_name` text NOT NULL,
	`model` text NOT NULL,
	`is_available` integer NOT NULL,
	`is_unsupported_detector` integer DEFAULT false NOT NULL,
	`endpoints` text NOT NULL,
	`state_payload` text,
	`announced_operation` text,
	PRIMARY KEY(`unit_id`, `hardware_id`)
);
--> statement-breakpoint
CREATE TABLE `hubs` (
	`unit_id` text PRIMARY KEY NOT NULL,
	`is_connected` integer DEFAULT false NOT NULL,
	`is_notified_connected` integer,
	`is_zigbee_online` integer,
	`config_errors` text,
	`device_list_digest` text,
	`connected_at` integer,
	`unreachable_since` integer,
	`last_seen_at` integer
);
--> statement-breakpoint
CREATE TABLE `packet_receipts` (
	`total_packet_count` integer PRIMARY KEY NOT NULL,
	`fingerprints` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unmatched_messages` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`unit_id` text NOT NULL,
	`subtopic` text NOT NULL,
	`payload_cipher` text NOT NULL,
	`is_retained` integer NOT NULL,
	`received_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `unmatched_messages_unit` ON `unmatched_messages` (`unit_id`);--> statement-breakpoint
CREATE TABLE `invitations` (
	`id` text PRIMARY KEY NOT NULL,
	`code_hash` text NOT NULL,
	`unit_id` text NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`language` text NOT NULL,
	`status` text NOT NULL,
	`lock_access_cipher` text,
	`move_in_at` integer NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invitations_code_hash` ON `invitations` (`code_hash`);--> statement-breakpoint
CREATE INDEX `invitations_recipient` ON `invitations` (`unit_id`,`email`);--> statement-breakpoint
CREATE TABLE `external_revocations` (
	`id` text PRIMARY KEY NOT NULL,
	`unit_id` text NOT NULL,
	`device_id` text NOT NULL,
	`resident_id` text NOT NULL,
	`authorization_id` integer,
	`revoked_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `external_revocations_unit` ON `external_revocations` (`unit_id`);--> statement-breakpoint
CREATE TABLE `lock_credentials` (
	`id` text PRIMARY KEY NOT NULL,
	`device_id` text NOT NULL,
	`resident_id` text NOT NULL,
	`guest_name` text,
	`pin_cipher` text NOT NULL,
	`authorization_id` integer,
	`shared_key_cipher` text,
	`valid_from` integer NOT NULL,
	`valid_to` integer NOT NULL,
	`rejected_write_count` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`resident_id`) REFERENCES `residents`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `lock_credentials_grant` ON `lock_credentials` (`device_id`,`resident_id`) WHERE guest_name is null;--> statement-breakpoint
CREATE INDEX `lock_credentials_device` ON `lock_credentials` (`device_id`);--> statement-breakpoint
CREATE INDEX `lock_credentials_resident` ON `lock_credentials` (`resident_id`);--> statement-breakpoint
CREATE INDEX `lock_credentials_valid_from` ON `lock_credentials` (`valid_from`);--> statement-breakpoint
CREATE INDEX `lock_credentials_valid_to` ON `lock_credentials` (`valid_to`);--> statement-breakpoint
CREATE TABLE `pin_slots` (
	`id` text PRIMARY KEY NOT NULL,
	`unit_id` text NOT NULL,
	`discovery_id` text NOT NULL,
	`slot` integer NOT NULL,
	`credential_id` text NOT NULL,
	`device_id` text NOT NULL,
	`resident_id` text NOT NULL,
	`guest_name` text,
	`is_confirmed` integer DEFAULT false NOT NULL,
	`revoked_at` integer,
	`is_cleared` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pin_slots_slot` ON `pin_slots` (`unit_id`,`discovery_id`,`slot`);--> statement-breakpoint
CREATE INDEX `pin_slots_credential` ON `pin_slots` (`credential_id`);--> statement-breakpoint
CREATE TABLE `lock_activity` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`device_id` text NOT NULL,
	`action` text NOT NULL,
	`source` text NOT NULL,
	`actor_name` text,
	`command_id` text,
	`notice` text,
	`is_inferred` integer NOT NULL,
	`occurred_at` integer NOT NULL,
	`hub_timestamp` integer,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `lock_activity_device` ON `lock_activity` (`device_id`);--> statement-breakpoint
CREATE INDEX `lock_activity_occurred` ON `lock_activity` (`occurred_at`);--> statement-breakpoint
CREATE TABLE `alert_reminders` (
	`device_id` text PRIMARY KEY NOT NULL,
	`event_id` text NOT NULL,
	`next_reminder_at` integer NOT NULL,
	`remind_until` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_incidents` (
	`type` text NOT NULL,
	`unit_id` text NOT NULL,
	`hardware_id` text NOT NULL,
	PRIMARY KEY(`type`, `unit_id`, `hardware_id`)
);
--> statement-breakpoint
CREATE TABLE `notification_cursors` (
	`table_name` text PRIMARY KEY NOT NULL,
	`last_sequence` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `push_deliveries` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`session_id` text NOT NULL,
	`content` text NOT NULL,
	`target` text NOT NULL,
	`collapse_key` text,
	`is_alarm` integer NOT NULL,
	`occurred_at` integer NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` integer NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `push_tokens`(`session_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `push_deliveries_session` ON `push_deliveries` (`session_id`,`is_alarm`);--> statement-breakpoint
CREATE INDEX `push_deliveries_due` ON `push_deliveries` (`next_attempt_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `push_deliveries_collapse` ON `push_deliveries` (`collapse_key`,`session_id`);--> statement-breakpoint
CREATE TABLE `sensor_notifications` (
	`device_id` text PRIMARY KEY NOT NULL,
	`occurred_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`resident_id` text NOT NULL,
	`content_type` text NOT NULL,
	`is_attached` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`resident_id`) REFERENCES `residents`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `photos_unattached` ON `photos` (`resident_id`) WHERE is_attached = 0;--> statement-breakpoint
CREATE TABLE `residents` (
	`id` text PRIMARY KEY NOT NULL,
	`unit_id` text NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`locale` text NOT NULL,
	`system_language` text NOT NULL,
	`theme` text NOT NULL,
	`temp_unit` text NOT NULL,
	`notify_contact` integer DEFAULT true NOT NULL,
	`notify_flood` integer DEFAULT true NOT NULL,
	`move_in_at` integer NOT NULL,
	`moved_out_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `residents_unit` ON `residents` (`unit_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `residents_current` ON `residents` (`email`,`unit_id`) WHERE moved_out_at is null;--> statement-breakpoint
CREATE TABLE `sensor_events` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`unit_id` text NOT NULL,
	`device_id` text NOT NULL,
	`device_name` text NOT NULL,
	`kind` text NOT NULL,
	`value` text NOT NULL,
	`is_test` integer NOT NULL,
	`occurred_at` integer NOT NULL,
	`move_in_cutoff_at` integer NOT NULL,
	`acknowledged_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sensor_events_id` ON `sensor_events` (`id`);--> statement-breakpoint
CREATE INDEX `sensor_events_device` ON `sensor_events` (`device_id`);--> statement-breakpoint
CREATE INDEX `sensor_events_open_alerts` ON `sensor_events` (`unit_id`) WHERE acknowledged_at is null and value in ('alarm', 'wet');--> statement-breakpoint
CREATE INDEX `sensor_events_hazards` ON `sensor_events` (`sequence`) WHERE kind <> 'contact';--> statement-breakpoint
CREATE TABLE `push_tokens` (
	`session_id` text PRIMARY KEY NOT NULL,
	`token` text NOT NULL,
	`platform` text NOT NULL,
	`system_language` text NOT NULL,
	`allows_critical_alerts` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `push_tokens_token` ON `push_tokens` (`token`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`resident_id` text NOT NULL,
	`phone_name` text,
	`last_used_at` integer NOT NULL,
	FOREIGN KEY (`resident_id`) REFERENCES `residents`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sessions_resident` ON `sessions` (`resident_id`);--> statement-breakpoint
CREATE INDEX `sessions_last_used` ON `sessions` (`last_used_at`);--> statement-breakpoint
CREATE TABLE `ticket_messages` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`ticket_id` text NOT NULL,
	`author` text NOT NULL,
	`body` text NOT NULL,
	`photo_urls` text NOT NULL,
	`sent_at` integer NOT NULL,
	FOREIGN KEY (`ticket_id`) REFERENCES `tickets`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `ticket_messages_id` ON `ticket_messages` (`ticket_id`,`id`);--> statement-breakpoint
CREATE INDEX `ticket_messages_ticket` ON `ticket_messages` (`ticket_id`);--> statement-breakpoint
CREATE TABLE `tickets` (
	`id` text PRIMARY KEY NOT NULL,
	`resident_id` text NOT NULL,
	`unit_id` text NOT NULL,
	`subject` text NOT NULL,
	`category` text NOT NULL,
	`status` text NOT NULL,
	`device_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`closed_at` integer,
	FOREIGN KEY (`resident_id`) REFERENCES `residents`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `tickets_resident` ON `tickets` (`resident_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `tickets_updated` ON `tickets` (`updated_at`);--> statement-breakpoint
CREATE TABLE `properties` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text NOT NULL,
	`email` text NOT NULL,
	`emergency_phone` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `units` (
	`id` text PRIMARY KEY NOT NULL,
	`property_id` text NOT NULL,
	`label` text NOT NULL,
	`timezone` text NOT NULL,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `units_property` ON `units` (`property_id`);