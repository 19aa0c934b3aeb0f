import { expect, it } from 'vitest';

import { NATIVE_TEXT } from '@/plugins/nativeText';
import { findProblems } from '@/scripts/locales/findProblems';
import { flattenMessages } from '@/scripts/locales/loadMessages';
import { LANGUAGES } from '@/types/language';

const getMessages = (language) => new Map(flattenMessages(NATIVE_TEXT[language]));

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  'translates all native text into %s',
  (language) => {
    expect(findProblems(getMessages('en'), getMessages(language))).toEqual([]);
  },
);
