import { APP_NAME } from '@/wording/common';
import { sortableDay } from '../dates';
import { utf8Bytes } from '../records/limits';

/** File systems allow 255 bytes, and the app's name, the date and a " (2)" need some of them. */
const LONGEST_SUBJECT_BYTES = 120;
// Reserved on some file system, meaningful in a file URL, or able to disguise the extension.
const UNSAFE = /[^ -~\u00a0-\uffff]|[/\\:*?"<>|#%[\]{}^`\u2028-\u202e\u2066-\u2069]/g;

export function fileNameFor(subject: string, madeAt: string, extension: string): string {
  const characters = [...subject.replace(UNSAFE, ' ')].filter(
    (character) => !/^[\ud800-\udfff]$/.test(character),
  );
  while (utf8Bytes(characters.join('')) > LONGEST_SUBJECT_BYTES) characters.pop();
  return `${APP_NAME} ${characters.join('')} ${sortableDay(madeAt)}.${extension}`.replace(/\s+/g, ' ');
}
