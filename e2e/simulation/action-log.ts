import type { DogRecords } from '../../src/core/sync/records';

import type { SubmitResult } from './simulated-phone';
import type { UserAction } from './user-actions';

const RECENT_ENTRY_COUNT = 30;

/** A feeding, a task or a completion. */
type Target = Record<string, unknown>;

interface Entry extends UserAction {
  userId: string;
  result: SubmitResult;
}

/** What the phones told their users, and the rules that the records must then obey. */
export class ActionLog {
  readonly entries: Entry[] = [];
  /** The error code with which a phone showed each refused write, by label. */
  readonly refusalCodes = new Map<string, string>();
  private readonly entriesByTarget = new Map<string, Entry[]>();

  addEntry(entry: Entry): void {
    this.entries.push(entry);
    this.entriesByTarget.set(entry.targetId, [...(this.entriesByTarget.get(entry.targetId) ?? []), entry]);
  }

  /** The recent creations of `userId` that are missing from that user's screen. */
  findMissingWrites(userId: string, screenRecords: DogRecords): string[] {
    const targets = indexTargets(screenRecords);
    return this.entries
      .slice(-RECENT_ENTRY_COUNT)
      .filter((entry) => entry.userId === userId && this.mustExist(entry) && !targets.has(entry.targetId))
      .map(({ write }) => write.label);
  }

  /** The labels of the writes whose reported result the server's records contradict. */
  findViolations(serverRecords: DogRecords): string[] {
    const targets = indexTargets(serverRecords);
    return this.entries
      .filter((entry) => this.isContradicted(entry, targets.get(entry.targetId)))
      .map(({ write }) => write.label);
  }

  private isContradicted(entry: Entry, target: Target | undefined): boolean {
    const { intent, result } = entry;
    if (!target) {
      return this.mustExist(entry);
    }
    switch (intent.type) {
      case 'create':
        return result === 'notStored';
      case 'delete':
        return this.isAccepted(entry);
      case 'setAmount':
        // Amounts grow with each operation, so a smaller one is a lost or reordered edit.
        return this.isAccepted(entry)
          ? Number(target.amount) < intent.amount
          : result === 'notStored' && Number(target.amount) === intent.amount;
    }
  }

  private isAccepted({ result, write }: Entry): boolean {
    return result === 'confirmed' && !this.refusalCodes.has(write.label);
  }

  private mustExist(entry: Entry): boolean {
    const mayBeDeleted = this.entriesByTarget
      .get(entry.targetId)
      ?.some(({ intent, result }) => intent.type === 'delete' && result !== 'notStored');
    return entry.intent.type === 'create' && this.isAccepted(entry) && !mayBeDeleted;
  }
}

function indexTargets({ feedings = [], tasks = [] }: DogRecords): Map<string, Target> {
  const completions = tasks.flatMap((task) => task.completions as { id: string }[]);
  return new Map([...feedings, ...tasks, ...completions].map((target) => [target.id, target]));
}
