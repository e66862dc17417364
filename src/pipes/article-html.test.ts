import { expect, it } from 'vitest';
import { openingOf } from './article-html';

it('opens a long article with whole paragraphs, and a short one with all of it', () => {
  const paragraph = 'Vaya a la corte. '.repeat(30);
  expect(openingOf(Array(9).fill(paragraph).join('\n\n'))).toBe(`${paragraph}\n\n${paragraph}`);
  expect(openingOf(`${paragraph}\n\nFin.`)).toBe(`${paragraph}\n\nFin.`);
});
