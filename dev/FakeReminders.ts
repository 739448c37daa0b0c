import type { DailyReminder, ReminderService } from '@/services/types';

/** Records the reminder instead of scheduling it. Clear `isPermitted` to deny the permission. */
export class FakeReminders implements ReminderService {
  isPermitted = true;
  scheduledReminder: DailyReminder | null = null;
  private readonly tapListeners = new Set<() => void>();

  hasPermission = () => Promise.resolve(this.isPermitted);

  requestPermission = this.hasPermission;

  scheduleReminder = (reminder: DailyReminder) => {
    this.scheduledReminder = reminder;
    return Promise.resolve();
  };

  subscribeToTaps = (onTap: () => void) => {
    this.tapListeners.add(onTap);
    return () => {
      this.tapListeners.delete(onTap);
    };
  };

  tapReminder(): void {
    for (const onTap of this.tapListeners) onTap();
  }

  cancelReminder = () => {
    this.scheduledReminder = null;
    return Promise.resolve();
  };
}
