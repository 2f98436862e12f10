import { addMessages, emptyThread, mergeFetch } from './thread';

const messagesAt = (...places) => places.map((seq) => ({ id: `message-${seq}`, seq }));

test('a first page that starts after what the stream brought leaves no hole between them', () => {
  const thread = emptyThread();
  addMessages(thread, messagesAt(1, 2, 9));
  mergeFetch(thread, { messages: messagesAt(7, 8), fetchedSeq: 8, older: 'before-7' });
  expect(thread).toMatchObject({ messages: messagesAt(7, 8, 9), older: 'before-7' });
});
