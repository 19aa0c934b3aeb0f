import { changeSettings, useSetting } from './useSettings';

/** Returns the persisted checked state of the shopping list item with `itemId`. */
export function useShoppingItem(itemId: string) {
  const checkedIds = useSetting('checkedShoppingItemIds');
  const isChecked = checkedIds.includes(itemId);
  function toggleChecked(): void {
    const otherIds = checkedIds.filter((id) => id !== itemId);
    changeSettings({ checkedShoppingItemIds: isChecked ? otherIds : [...otherIds, itemId] });
  }
  return { isChecked, toggleChecked };
}
