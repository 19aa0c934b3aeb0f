import type { Version } from '@/types/records';

type Edit = Pick<Version, 'updatedAt' | 'editId'>;

/** Newest wins. Every phone and the server order whole records by this, so that all agree. */
export function isNewer(edit: Edit, than: Edit): boolean {
  return edit.updatedAt === than.updatedAt
    ? edit.editId > than.editId
    : edit.updatedAt > than.updatedAt;
}
