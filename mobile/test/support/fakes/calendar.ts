/** A phone's calendars. Tests set `phone.granted` and read `phone.events`. */
jest.mock('expo-calendar', () => {
  const phone = { granted: true, events: new Map() };
  let lastId = 0;
  const calendar = (id, traits) => ({
    id,
    ...traits,
    async createEvent(details) {
      const eventId = String(++lastId);
      phone.events.set(eventId, { ...details, calendarId: id });
      return { id: eventId };
    },
  });
  const own = calendar('own', { allowsModifications: true, isPrimary: true });
  return {
    phone,
    EntityTypes: { EVENT: 'event' },
    requestCalendarPermissions: async () => ({ granted: phone.granted }),
    getCalendars: async () => [calendar('holidays', { allowsModifications: false }), own],
    getDefaultCalendarSync() {
      if (jest.requireActual('react-native').Platform.OS !== 'ios') throw new Error('Only iOS has one.');
      return own;
    },
    ExpoCalendarEvent: {
      async get(id) {
        if (!phone.events.has(id)) throw new Error('No such event.');
        return { update: async (details) => void Object.assign(phone.events.get(id), details) };
      },
    },
  };
});
