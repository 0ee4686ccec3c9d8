export const GOAL_CHOICES = [3, 5, 10, 15];
export const DEFAULT_GOAL_MIN = 5;

export const MIN_SESSION_SEC = 10;
export const MAX_SESSION_SEC = 3600;

export const MAX_NAME_LENGTH = 30;
export const MAX_REMINDERS = 3;
export const SUGGESTED_REMINDER_TIMES = ["09:30", "14:00", "18:00"];
export const MAX_PHOTOS = 12;
