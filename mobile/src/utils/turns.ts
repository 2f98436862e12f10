/** A queue: each job starts once the one before it has ended, well or badly. */
export function takeTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const turn = last.then(job);
    last = turn.catch(() => undefined);
    return turn;
  };
}
