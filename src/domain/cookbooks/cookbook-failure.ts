export type CookbookFailure =
  { kind: 'cookbookNameEmpty' } | { kind: 'cookbookNameTooLong' } | { kind: 'cookbookNameTaken' };
