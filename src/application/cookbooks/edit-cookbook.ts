import { validateCookbookName } from '@domain/cookbooks/cookbook-name';
import type { NameWriteOutcome } from '@domain/cookbooks/cookbook-repository';
import { failWith, SUCCEEDED, succeedWith, type Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { deleteUnreferencedPhotos } from '../photos/photo-files';
import { attemptPaidWrite, type PaidResult } from '../purchases/require-entitlement';

async function writeValidName(
  context: AppContext,
  nameText: string,
  write: (name: string) => Promise<NameWriteOutcome>,
): Promise<Result> {
  const name = validateCookbookName(nameText);
  if (name.status === 'failed') return name;
  const result = await attemptPaidWrite(context, () => write(name.value));
  if (result.status === 'failed') return result;
  return result.value === 'nameTaken' ? failWith({ kind: 'cookbookNameTaken' }) : SUCCEEDED;
}

/** Creates a cookbook that contains `recipeIds`, and returns its id. */
export async function createCookbook(
  context: AppContext,
  nameText: string,
  recipeIds: readonly string[] = [],
): Promise<Result<string>> {
  const id = context.random.createUuid();
  const createdAt = new Date().toISOString();
  const result = await writeValidName(context, nameText, (name) =>
    context.repositories.cookbooks.insertCookbook({ id, name, createdAt }, recipeIds),
  );
  return result.status === 'ok' ? succeedWith(id) : result;
}

export function renameCookbook(context: AppContext, cookbookId: string, nameText: string): Promise<Result> {
  return writeValidName(context, nameText, (name) =>
    context.repositories.cookbooks.renameCookbook(cookbookId, name),
  );
}

/** Keeps the recipes and their photos. Deletes the files of a gallery cover. */
export function deleteCookbook(context: AppContext, cookbookId: string): Promise<PaidResult> {
  return attemptPaidWrite(context, async () => {
    const coverUris = await context.repositories.cookbooks.deleteCookbook(cookbookId);
    await deleteUnreferencedPhotos(context, coverUris);
  });
}
