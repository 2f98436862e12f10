import { dotted } from './words';

test('a right-to-left name is isolated, so that the date beside it keeps its order', () => {
  expect(dotted('فرقة ليلى', null, 'Fri 1 Jan')).toBe('\u2068فرقة ليلى\u2069 · Fri 1 Jan');
  expect(dotted('東京', false, '🎸', 'Fri 1 Jan')).toBe('東京 · 🎸 · Fri 1 Jan');
});
