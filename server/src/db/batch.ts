import DataLoader from "dataloader";
import type { Db } from "./database";

const MAX_BATCH_SIZE = 100;

/**
 * Calls made in one turn of the event loop share one trip to the database, so a busy server does less for each request
 * and an idle one waits for nothing. Nothing is cached. `run` answers in order, with an Error for any call that failed.
 */
export function batched<Input, Output>(
  run: (db: Db, inputs: readonly Input[]) => Promise<(Output | Error)[]>,
): (db: Db, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Db, DataLoader<Input, Output>>();
  return (db, input) => {
    let loader = loaders.get(db);
    if (!loader) {
      const options = {
        cache: false,
        batchScheduleFn: (send: () => void) => setImmediate(send),
        maxBatchSize: MAX_BATCH_SIZE,
      };
      loaders.set(db, (loader = new DataLoader((inputs) => run(db, inputs), options)));
    }
    return loader.load(input);
  };
}

/** An array parameter whose length the planner cannot see. If it could, it would plan each short one afresh. */
export function arrayParameter(position: number, type: string): string {
  return `(select $${position}::${type}[])`;
}

/**
 * The driver's own array writer is slow. JSON's quoting suits PostgreSQL's arrays for any text
 * without control characters, so members' own words must come here only inside JSON, where those are already escaped.
 */
export function arrayLiteral(values: unknown[]): string {
  return values.length === 0 ? "{}" : `{${JSON.stringify(values).slice(1, -1)}}`;
}
