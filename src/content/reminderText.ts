/** A lock screen shows these to anyone, so they name no drink, dose or result. */
export const REMINDER_TEXTS = {
  checkIn: { title: 'Check in', body: 'You made a plan. Open it and see where you stand.' },
  dayClose: { title: 'Close the day', body: 'Is the record straight? If not, fix it now.' },
  dangerHour: {
    title: 'Fifteen minutes',
    body: 'The hard part of your day is next. Get water and get moving before it starts.',
  },
  panicEnd: { title: 'Ten minutes are up', body: 'Did you hold? Report.' },
};

export type ReminderId = keyof typeof REMINDER_TEXTS;
