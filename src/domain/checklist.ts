import { MAX_OWN_ITEMS } from './limits';
import type { ChecklistItem } from './model';

const FIXED_ITEMS = ['siteVisit', 'registry', 'deposit', 'loan'] as const;

export type FixedItem = (typeof FIXED_ITEMS)[number];

export function startingChecklist(propertyId: string, newId: () => string): ChecklistItem[] {
  return FIXED_ITEMS.map((label, sortOrder) => ({
    id: newId(),
    propertyId,
    label,
    builtIn: true,
    done: false,
    note: '',
    sortOrder,
  }));
}

export function fixedItemOf(item: ChecklistItem): FixedItem | undefined {
  return FIXED_ITEMS.find((name) => item.builtIn && name === item.label);
}

export function canAddItem(checklist: readonly ChecklistItem[]): boolean {
  return checklist.filter((item) => !item.builtIn).length < MAX_OWN_ITEMS;
}

export function checklistProgress(checklist: readonly ChecklistItem[]): {
  done: number;
  total: number;
} {
  return { done: checklist.filter((item) => item.done).length, total: checklist.length };
}
