/**
 * A pure function with its answers kept under `keyOf(...arguments)`, by default the first argument.
 * At `limit` answers it starts afresh, which costs less on every call than tracking their ages.
 */
export function remembering(work, limit, keyOf = (first) => first) {
  const answers = new Map();
  return (...given) => {
    const key = keyOf(...given);
    let answer = answers.get(key);
    if (answer === undefined) {
      answer = work(...given);
      if (answers.size >= limit) answers.clear();
      answers.set(key, answer);
    }
    return answer;
  };
}

/**
 * A pure function that gives its last answer for the first argument, an object, while every argument
 * is the very same. Meals, needs and items never change, so a tap works out only what it replaced.
 */
export function rememberingLast(work) {
  const calls = new WeakMap();
  return (...given) => {
    const last = calls.get(given[0]);
    const isSame =
      last?.given.length === given.length && last.given.every((one, at) => one === given[at]);
    if (isSame) return last.answer;
    const answer = work(...given);
    calls.set(given[0], { given, answer });
    return answer;
  };
}
