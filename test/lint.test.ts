import { ESLint } from 'eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint();

it.each([
  [
    'domain/records/limits.ts',
    `export { SPECIES } from '@/data/species';`,
    'import/no-restricted-paths',
  ],
  ['hooks/usePhone.ts', `export * from '@/dev/sandboxBilling';`, 'import/no-restricted-paths'],
  ['services/phone.ts', `export { useState } from 'react';`, 'no-restricted-imports'],
  ['domain/records/limits.ts', 'export const now = Date.now();', 'no-restricted-syntax'],
  ['utils/maths.ts', 'export const order = [2, 1].toSorted();', 'no-restricted-properties'],
  ['utils/maths.ts', `export const decoder = new TextDecoder('latin1');`, 'no-restricted-syntax'],
  ['utils/maths.ts', 'export const id = crypto.randomUUID();', 'no-restricted-globals'],
])('lint refuses in %s: %s', async (filePath, code, ruleId) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages).toMatchObject([{ ruleId }]);
});
