jest.mock('expo-brightness', () => {
  const display = { brightness: 0.3 };
  return {
    display,
    getBrightnessAsync: async () => display.brightness,
    setBrightnessAsync: async (level) => void (display.brightness = level),
    restoreSystemBrightnessAsync: async () => void (display.brightness = 0.3),
  };
});

jest.mock('expo-keep-awake', () => {
  const holds = new Set();
  return {
    holds,
    activateKeepAwakeAsync: async (tag) => void holds.add(tag),
    deactivateKeepAwake: async (tag) => void holds.delete(tag),
  };
});
