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
