/** Long work that can be paused at each `yield`, so that the relay serves quotes meanwhile. */
export type Steps<Result> = Generator<void, Result, void>;
