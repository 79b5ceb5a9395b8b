import { nameKey, storableText } from './text.ts';

const LONGEST_NAME = 200;
const LONGEST_ACCOUNT_PART = 60;

interface Named {
  id: string;
  name: string;
}

/**
 * When an account's locations join another's, one whose name is taken there is told apart by its
 * old account: "Main (Harbor)". Gives the new names by the location's id.
 */
export function renameClashes(
  joining: Named[],
  staying: Named[],
  oldAccountName: string,
): Map<string, string> {
  const stayingKeys = new Set(staying.map(({ name }) => nameKey(name)));
  const takenKeys = new Set([...stayingKeys, ...joining.map(({ name }) => nameKey(name))]);
  const newNames = new Map<string, string>();

  for (const { id, name } of joining) {
    if (!stayingKeys.has(nameKey(name))) continue;
    let newName = withAccount(name, oldAccountName, '');
    for (let number = 2; takenKeys.has(nameKey(newName)); number += 1) {
      newName = withAccount(name, oldAccountName, ` ${number}`);
    }
    takenKeys.add(nameKey(newName));
    newNames.set(id, newName);
  }
  return newNames;
}

function withAccount(name: string, accountName: string, ending: string): string {
  const suffix = ` (${cut(accountName, LONGEST_ACCOUNT_PART)})${ending}`;
  return cut(name, LONGEST_NAME - suffix.length) + suffix;
}

/** A cut can halve an emoji, which could not be stored. */
function cut(text: string, length: number): string {
  return storableText(text.slice(0, length)).trim();
}
