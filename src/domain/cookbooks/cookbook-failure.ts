export type CookbookFailure = { kind: 'cookbookNameTaken' };
