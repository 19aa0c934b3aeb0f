// npm run check:locales compares every translation with the English text.
import { LANGUAGES } from '@/types/language';

import { findProblems } from './findProblems';
import { loadMessages } from './loadMessages';

async function main() {
  const english = await loadMessages('en');
  for (const language of LANGUAGES.filter((candidate) => candidate !== 'en')) {
    const problems = findProblems(english, await loadMessages(language));
    console.log(`${language}: ${english.size} messages, ${problems.length} problems`);
    for (const problem of problems) console.log(`  ${problem}`);
    if (problems.length > 0) process.exitCode = 1;
  }
}

void main();
