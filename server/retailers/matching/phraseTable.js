/**
 * Indexes `[words, value]` pairs, and returns a function that finds the longest phrase starting at
 * a position in a list of words, as `{length, value}`.
 */
export function phraseTable(pairs) {
  const byFirstWord = new Map();
  for (const [words, value] of pairs.toSorted(([a], [b]) => b.length - a.length)) {
    if (!byFirstWord.has(words[0])) byFirstWord.set(words[0], []);
    byFirstWord.get(words[0]).push({ words, length: words.length, value });
  }
  return (words, start) =>
    byFirstWord
      .get(words[start])
      ?.find((phrase) => phrase.words.every((word, offset) => word === words[start + offset]));
}
