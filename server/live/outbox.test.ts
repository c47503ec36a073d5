import { Outbox } from './outbox';

test('Rule 20: a socket that falls behind is sent no more pages, and then told which leagues moved', () => {
  const emit = jest.fn();
  const outbox = new Outbox({ emit });
  const sent = (event) =>
    emit.mock.calls.filter(([name]) => name === event).map(([, ...rest]) => rest);
  const page = 'p'.repeat(1000);
  for (let count = 0; count < 100; count++) outbox.send('busy', page);
  outbox.send('quiet', page);
  expect(sent('moved')).toHaveLength(16);

  sent('confirm')[0][0]();
  outbox.send('busy', page);
  expect(sent('moved').slice(16)).toEqual([['busy'], ['quiet'], ['busy', page]]);
});
