/**
 * Reuses the last result while the arguments are the same objects. A held value is replaced and never changed,
 * so a reply is assembled and encoded once for each change, and not for each request.
 */
export function memoLast<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!last?.args.every((arg, index) => arg === args[index])) last = { args, result: compute(...args) };
    return last.result;
  };
}
