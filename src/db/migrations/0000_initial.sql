CREATE TABLE `blendIngredients` (
	`id` text PRIMARY KEY NOT NULL,
	`blendId` text NOT NULL,
	`sortIndex` integer NOT NULL,
	`catalogId` text,
	`customName` text,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	FOREIGN KEY (`blendId`) REFERENCES `blends`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `blendIngredients_blendId` ON `blendIngredients` (`blendId`);--> statement-breakpoint
CREATE TABLE `blends` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text
);
--> statement-breakpoint
CREATE TABLE `checkIns` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`mood` integer,
	`sleepHours` real,
	`sleepQuality` integer,
	`note` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `checkIns_date` ON `checkIns` (`date`);--> statement-breakpoint
CREATE TABLE `cycleComponents` (
	`id` text PRIMARY KEY NOT NULL,
	`cycleId` text NOT NULL,
	`sortIndex` integer NOT NULL,
	`catalogId` text,
	`blendId` text,
	`customName` text,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	`amountSteps` text NOT NULL,
	`frequency` text NOT NULL,
	`everyN` integer,
	`weekdays` text,
	`timesPerWeek` integer,
	`activeDayCount` integer,
	`inactiveDayCount` integer,
	`timesOfDay` text NOT NULL,
	`startOffsetDays` integer NOT NULL,
	`durationDays` integer NOT NULL,
	`anchorDate` text,
	`pauses` text NOT NULL,
	`reminderOn` integer NOT NULL,
	`stoppedAt` text,
	FOREIGN KEY (`cycleId`) REFERENCES `cycles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`blendId`) REFERENCES `blends`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `cycleComponents_cycleId` ON `cycleComponents` (`cycleId`,`sortIndex`);--> statement-breakpoint
CREATE INDEX `cycleComponents_blendId` ON `cycleComponents` (`blendId`);--> statement-breakpoint
CREATE TABLE `cycles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`startDate` text NOT NULL,
	`notes` text,
	`createdAt` text NOT NULL,
	`archivedAt` text
);
--> statement-breakpoint
CREATE INDEX `cycles_startDate` ON `cycles` (`startDate`);--> statement-breakpoint
CREATE TABLE `doses` (
	`id` text PRIMARY KEY NOT NULL,
	`componentId` text NOT NULL,
	`scheduledAt` text NOT NULL,
	`plannedAmount` real NOT NULL,
	`unit` text NOT NULL,
	`origin` text NOT NULL,
	`state` text NOT NULL,
	`actualAt` text,
	`amountTaken` real,
	`site` text,
	`vialId` text,
	`rescheduledToDoseId` text,
	`note` text,
	`editedAt` text,
	FOREIGN KEY (`componentId`) REFERENCES `cycleComponents`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`vialId`) REFERENCES `vials`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`rescheduledToDoseId`) REFERENCES `doses`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `doses_scheduledAt` ON `doses` (`scheduledAt`,`state`);--> statement-breakpoint
CREATE INDEX `doses_componentId` ON `doses` (`componentId`,`scheduledAt`,`state`);--> statement-breakpoint
CREATE INDEX `doses_actualAt` ON `doses` (`componentId`,`actualAt`) WHERE "doses"."actualAt" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX `doses_rescheduledToDoseId` ON `doses` (`rescheduledToDoseId`) WHERE "doses"."rescheduledToDoseId" is not null;--> statement-breakpoint
CREATE INDEX `doses_site` ON `doses` (`site`,`actualAt`) WHERE "doses"."site" is not null;--> statement-breakpoint
CREATE INDEX `doses_vialId` ON `doses` (`vialId`) WHERE "doses"."vialId" is not null;--> statement-breakpoint
CREATE TABLE `journalEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`text` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `journalEntries_date` ON `journalEntries` (`date`);--> statement-breakpoint
CREATE TABLE `metricEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`typeId` text NOT NULL,
	`date` text NOT NULL,
	`valueSI` real NOT NULL,
	`createdAt` text NOT NULL,
	FOREIGN KEY (`typeId`) REFERENCES `metricTypes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `metricEntries_typeId` ON `metricEntries` (`typeId`,`date`);--> statement-breakpoint
CREATE INDEX `metricEntries_date` ON `metricEntries` (`date`);--> statement-breakpoint
CREATE TABLE `metricTypes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unitKind` text NOT NULL,
	`builtIn` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`fileName` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `photos_date` ON `photos` (`date`);--> statement-breakpoint
CREATE UNIQUE INDEX `photos_fileName` ON `photos` (`fileName`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`massUnit` text NOT NULL,
	`lengthUnit` text NOT NULL,
	`weekStart` integer NOT NULL,
	`reminderLeadMin` integer NOT NULL,
	`disclaimerAcceptedAt` text,
	`appLockOn` integer NOT NULL,
	`lastExportedAt` text,
	`exportDueDate` text,
	`isClearPending` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sideEffects` (
	`id` text PRIMARY KEY NOT NULL,
	`startedAt` text NOT NULL,
	`name` text NOT NULL,
	`severity` integer NOT NULL,
	`durationMinutes` integer,
	`ongoing` integer NOT NULL,
	`notes` text
);
--> statement-breakpoint
CREATE INDEX `sideEffects_ongoing` ON `sideEffects` (`ongoing`,`startedAt`);--> statement-breakpoint
CREATE INDEX `sideEffects_durationMinutes` ON `sideEffects` (`durationMinutes`);--> statement-breakpoint
CREATE TABLE `vials` (
	`id` text PRIMARY KEY NOT NULL,
	`catalogId` text,
	`blendId` text,
	`customName` text,
	`amount` real,
	`unit` text,
	`volumeMl` real NOT NULL,
	`syringeCapacity` integer NOT NULL,
	`mixedDate` text NOT NULL,
	`discardDate` text,
	`createdAt` text NOT NULL,
	`closedAt` text,
	FOREIGN KEY (`blendId`) REFERENCES `blends`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `vials_closedAt` ON `vials` (`closedAt`);--> statement-breakpoint
CREATE INDEX `vials_blendId` ON `vials` (`blendId`);