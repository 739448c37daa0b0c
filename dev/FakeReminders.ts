import type { DailyReminder, ReminderService } from '@/services/types';

/** Records the reminder instead of scheduling it. Clear `isPermitted` to deny the permission. */
export class FakeReminders implements ReminderService {
  isPermitted = true;
  scheduledReminder: DailyReminder | null = null;

  hasPermission = () => Promise.resolve(this.isPermitted);

  requestPermission = this.hasPermission;

  scheduleReminder = (reminder: DailyReminder) => {
    this.scheduledReminder = reminder;
    return Promise.resolve();
  };

  cancelReminder = () => {
    this.scheduledReminder = null;
    return Promise.resolve();
  };
}
