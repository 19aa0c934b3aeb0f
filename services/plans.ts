import { findRecord } from '@/db/readRecords';
import { writeRecords } from '@/db/writeRecords';
import { applyChecklistChange, type ChecklistChange } from '@/domain/planning/applyChecklistChange';
import { LIMITS } from '@/domain/records/limits';
import type { ChecklistEntry, PlanFields } from '@/types/records';

import type { Phone } from './phone';

export type PlanDetails = Omit<PlanFields, 'checklist' | 'createdAt'>;

export function createChecklistEntries(
  { newId }: Phone,
  items: readonly string[],
): ChecklistEntry[] {
  return items.map((item) => ({ id: newId(), item, done: false }));
}

/** Resolves to the id of the new plan. */
export async function createPlan(
  phone: Phone,
  details: PlanDetails,
  checklistItems: readonly string[],
): Promise<string> {
  const id = phone.newId();
  const checklist = createChecklistEntries(phone, checklistItems);
  const put = { ...details, checklist, createdAt: phone.clock.now() };
  await writeRecords(phone.db, [{ kind: 'plans', id, put }]);
  return id;
}

export function updatePlan({ db }: Phone, id: string, details: PlanDetails): Promise<void> {
  return writeRecords(db, [{ kind: 'plans', id, edit: details }]);
}

/** Applies `change` to the stored checklist. Calls for one `planId` must not overlap. */
export async function updateChecklist(
  { db }: Phone,
  planId: string,
  change: ChecklistChange,
): Promise<'saved' | 'full' | 'not-found'> {
  const plan = await findRecord(db, 'plans', planId);
  if (!plan) return 'not-found';
  const checklist = applyChecklistChange(plan.checklist, change);
  if (checklist.length > LIMITS.checklistEntries) return 'full';
  await writeRecords(db, [{ kind: 'plans', id: planId, edit: { checklist } }]);
  return 'saved';
}
