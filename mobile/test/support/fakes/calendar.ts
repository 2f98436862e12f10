/** A phone's calendars. Tests set `phone.granted` and read `phone.events`. */
jest.mock('expo-calendar', () => {
  const ios = jest.requireActual('react-native').Platform.OS === 'ios';
  const phone = { granted: true, prompts: 0, events: new Set() };
  const guarded =
    (call) =>
    async (...args) => {
      if (!phone.granted) throw new Error('CALENDAR permission is required to do this operation.');
      return call(...args);
    };
  const handle = (event) => ({
    ...event,
    update: guarded((details) => void Object.assign(event, details)),
    delete: guarded(() => void phone.events.delete(event)),
  });
  // iOS has neither trait. On Android each account has a primary calendar, and a hidden one lists nothing.
  const calendar = (id, { allowsModifications = true, isVisible = true } = {}) => ({
    id,
    allowsModifications,
    ...(!ios && { isPrimary: true, isVisible }),
    createEvent: guarded((details) => void phone.events.add({ ...details, calendarId: id })),
    listEvents: guarded((from, to) =>
      [...phone.events]
        .filter((event) => (ios || isVisible) && event.calendarId === id)
        .filter(({ startDate, endDate }) => startDate <= to && endDate >= from)
        .map(handle),
    ),
  });
  const own = calendar('own');
  return {
    phone,
    EntityTypes: { EVENT: 'event' },
    getCalendarPermissions: async () => ({ granted: phone.granted }),
    async requestCalendarPermissions() {
      phone.prompts++;
      return { granted: phone.granted };
    },
    getCalendars: guarded(() => [
      calendar('holidays', { allowsModifications: false }),
      calendar('old job', { isVisible: false }),
      own,
    ]),
    getDefaultCalendarSync() {
      if (!ios) throw new Error('Only iOS has one.');
      return own;
    },
  };
});
