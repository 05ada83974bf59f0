import { expect, it } from 'vitest';
import bn from './bn';
import en from './en';

const keysOf = (catalog) =>
  Object.entries(catalog).flatMap(([file, messages]) => Object.keys(messages).map((key) => `${file}.${key}`));

it('has every rule message in both languages', () => expect(keysOf(bn).sort()).toEqual(keysOf(en).sort()));
