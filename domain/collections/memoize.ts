interface Cache<Input, Output> {
  get: (input: Input) => Output | undefined;
  has: (input: Input) => boolean;
  set: (input: Input, output: Output) => unknown;
}

/** Calls `compute` once for each distinct input. Pass a WeakMap as `cache` when the inputs are records. */
export function memoize<Input, Output>(
  compute: (input: Input) => Output,
  cache: Cache<Input, Output> = new Map<Input, Output>(),
): (input: Input) => Output {
  return (input) => {
    const cachedOutput = cache.get(input);
    if (cachedOutput !== undefined || cache.has(input)) return cachedOutput as Output;
    const output = compute(input);
    cache.set(input, output);
    return output;
  };
}
