import { mkdir, open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from './settings';

const MEMBER_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export const ledgerIn = (folder: string): string => join(folder, 'deleted-members.txt');

/**
 * Records deletions beside the backups, so that restoring an older archive does not bring those members back.
 * It resolves once the lines are on the disk. With no ids, it only makes sure that the ledger exists.
 */
export async function appendToLedger({ backupDir }: Settings, ...memberIds: string[]): Promise<void> {
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  const ledger = await open(ledgerIn(backupDir), 'a', 0o600);
  try {
    await ledger.appendFile(memberIds.map((id) => `${id}\n`).join(''));
    await ledger.sync();
  } finally {
    await ledger.close();
  }
}

/** The ids in a ledger. A line that a crash cut short is passed over. */
export async function readLedger(file: string): Promise<string[]> {
  return [...new Set((await readFile(file, 'utf8')).match(MEMBER_ID))];
}
