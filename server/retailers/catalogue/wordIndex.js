/** Which products have which words in their names, as printed or in standard spelling. */
export function indexWords(products) {
  const postings = new Map();
  for (const product of products) {
    const { words, facts, respelled } = product.reading;
    for (const word of [...words, ...facts, ...respelled]) {
      const listed = postings.get(word);
      if (!listed) postings.set(word, [product]);
      else if (listed.at(-1) !== product) listed.push(product);
    }
  }

  const withWord = (word) => postings.get(word) ?? [];
  return {
    words: () => [...postings.keys()],
    withWord,
    withAll(words) {
      const [rarest, ...others] = words.toSorted((a, b) => withWord(a).length - withWord(b).length);
      if (others.length === 0) return withWord(rarest);
      return withWord(rarest).filter(({ reading }) =>
        others.every((word) => reading.words.includes(word) || reading.facts.includes(word)),
      );
    },
  };
}
