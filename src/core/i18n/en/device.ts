export const device = {
  notificationChannel: {
    name: 'Stamps and reminders',
    description: 'Station arrivals, missed stamps and paused walks',
  },
};
