import type { DogRecords } from '../../src/core/sync/records';

import type { SubmitResult } from './simulated-phone';
import type { UserAction } from './user-actions';

interface Entry extends UserAction {
  userId: string;
  result: SubmitResult;
}

/** What the phones told their users, and the rules that the records must then obey. */
export class Ledger {
  readonly entries: Entry[] = [];
  /** The error code with which a phone showed each refused write, by label. */
  readonly refusalCodes = new Map<string, string>();
  private readonly entriesByTarget = new Map<string, Entry[]>();

  addEntry(entry: Entry): void {
    this.entries.push(entry);
    this.entriesByTarget.set(entry.targetId, [...(this.entriesByTarget.get(entry.targetId) ?? []), entry]);
  }

  /** The recent creations of `userId` that are missing from that user's screen. */
  findVanishedWrites(userId: string, screenRecords: DogRecords): string[] {
    const targets = indexTargets(screenRecords);
    return this.entries
      .slice(-30)
      .filter((entry) => entry.userId === userId && this.mustExist(entry) && !targets.has(entry.targetId))
      .map(({ write }) => write.label);
  }

  /** The labels of the writes whose promise the server's records break. */
  findViolations(serverRecords: DogRecords): string[] {
    const targets = indexTargets(serverRecords);
    return this.entries
      .filter((entry) => {
        const { intent, targetId, result } = entry;
        const target = targets.get(targetId);
        if (intent.type === 'create') {
          return target ? result === 'notStored' : this.mustExist(entry);
        }
        if (intent.type === 'delete') {
          return this.isPromised(entry) && target !== undefined;
        }
        const amount = Number(target?.amount);
        // Amounts grow with each operation, so a smaller one is a lost or reordered edit.
        return (
          target !== undefined &&
          (this.isPromised(entry)
            ? amount < intent.amount
            : result === 'notStored' && amount === intent.amount)
        );
      })
      .map(({ write }) => write.label);
  }

  private isPromised({ result, write }: Entry): boolean {
    return result === 'confirmed' && !this.refusalCodes.has(write.label);
  }

  private mustExist(entry: Entry): boolean {
    const mayBeDeleted = this.entriesByTarget
      .get(entry.targetId)
      ?.some(({ intent, result }) => intent.type === 'delete' && result !== 'notStored');
    return entry.intent.type === 'create' && this.isPromised(entry) && !mayBeDeleted;
  }
}

function indexTargets({ feedings = [], tasks = [] }: DogRecords): Map<string, Record<string, unknown>> {
  const completions = tasks.flatMap((task) => task.completions as { id: string }[]);
  return new Map([...feedings, ...tasks, ...completions].map((target) => [target.id, target]));
}
