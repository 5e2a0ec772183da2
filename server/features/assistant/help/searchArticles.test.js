import { expect, it } from 'vitest';
import { ARTICLES } from './articles.js';
import { searchArticles, selectConfidentMatch } from './searchArticles.js';

it('selects each article for its own title', () => {
  const unreachable = ARTICLES.filter((article) => {
    const matches = searchArticles(article.title, [...article.audiences, 'everyone']);
    return selectConfidentMatch(matches)?.article !== article;
  });
  expect(unreachable.map(({ title }) => title)).toEqual([]);
});

it('selects neither of two articles that match equally well', () => {
  const matches = ARTICLES.slice(0, 2).map((article) => ({ article, isForUser: true, coverage: 1, score: 12 }));
  expect(selectConfidentMatch(matches)).toBeNull();
});
