export interface SystemSettingsService {
  /** Opens the system's page for this app, which holds its permissions. */
  openAppSettings: () => Promise<void>;
  /** Android only. Opens "Alarms & reminders". */
  openExactAlarmSettings: () => Promise<void>;
}
