export interface BulkSheetProps {
  recipeIds: string[];
  /** Called after the action has succeeded. It ends the selection, which closes the sheet. */
  onDone: () => void;
  onClose: () => void;
}
