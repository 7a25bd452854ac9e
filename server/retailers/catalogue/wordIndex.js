/** Which products have which words in their names, as printed or in standard spelling. */
export function indexWords(products) {
  // Places in `products`, so that lists are intersected without visiting the products.
  const postings = new Map();
  products.forEach(({ reading: { words, facts, respelled } }, place) => {
    for (const word of [...words, ...facts, ...respelled]) {
      const listed = postings.get(word);
      if (!listed) postings.set(word, [place]);
      else if (listed.at(-1) !== place) listed.push(place);
    }
  });

  const placesOf = (word) => postings.get(word) ?? [];
  const withAll = (words) =>
    words
      .map(placesOf)
      .reduce(inBoth)
      .map((place) => products[place]);
  return {
    words: () => [...postings.keys()],
    countOf: (word) => placesOf(word).length,
    withWord: (word) => withAll([word]),
    withAll,
  };
}

/** The numbers that two ascending lists share. */
function inBoth(some, others) {
  let at = 0;
  return some.filter((number) => {
    while (at < others.length && others[at] < number) at += 1;
    return others[at] === number;
  });
}
