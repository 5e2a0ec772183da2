import { expect, it } from 'vitest';
import { ARTICLES } from './articles.js';
import { searchArticles, selectMatches } from './searchArticles.js';

const listSelectedProbabilities = (probabilities) =>
  selectMatches(probabilities.map((probability) => ({ probability }))).map(({ probability }) => probability);

it('selects each article for its own title', () => {
  const unreachable = ARTICLES.filter((article) => {
    const [best] = selectMatches(searchArticles(article.title, [...article.audiences, 'everyone']));
    return best?.article !== article;
  });
  expect(unreachable.map(({ title }) => title)).toEqual([]);
});

it('selects one article when the second is improbable', () => {
  expect(listSelectedProbabilities([0.97, 0.02])).toEqual([0.97]);
});

it('selects both of two articles that are close', () => {
  expect(listSelectedProbabilities([0.5, 0.4, 0.08])).toEqual([0.5, 0.4]);
});

it('selects an article that has the query as a phrasing and is far ahead of the second', () => {
  const matches = [0.7, 0.02].map((probability) => ({ isExact: true, probability }));
  expect(selectMatches(matches)).toEqual([matches[0]]);
});

it('selects no article when the best two together are doubtful', () => {
  expect(listSelectedProbabilities([0.4, 0.3, 0.25])).toEqual([]);
});
