import type { AuthoredEntry } from './entry';

/** The entries of one tap on a submit button. */
interface Submission {
  entries: AuthoredEntry[];
  /** False if the app died before it answered. */
  isConfirmed: boolean;
}

export interface Discrepancies {
  lost: string[];
  duplicated: string[];
  misattributed: string[];
}

export type Ledger = ReturnType<typeof createLedger>;

/** What the drivers were told. It never reads the outbox. */
export function createLedger() {
  const submissions = new Set<Submission>();

  return {
    /** `submit` resolves if the driver sees "saved", rejects if not, and never settles after a kill. */
    async recordSubmission(
      entries: AuthoredEntry[],
      submit: () => Promise<void>,
    ): Promise<void> {
      const submission = { entries, isConfirmed: false };
      submissions.add(submission);
      try {
        await submit();
        submission.isConfirmed = true;
      } catch (error) {
        submissions.delete(submission);
        throw error;
      }
    },

    /** An unconfirmed submission must arrive whole or not at all. Any surplus counts as duplicated. */
    findDiscrepancies(
      receivedEntries: AuthoredEntry[],
      mayBeOverruled: (entry: AuthoredEntry) => boolean = () => false,
    ): Discrepancies {
      const unmatchedEntries = [...receivedEntries];
      const findMatchIndex = ({ identity }: AuthoredEntry) =>
        unmatchedEntries.findIndex(entry => entry.identity === identity);
      const expectedEntries = [...submissions]
        .filter(
          ({ entries, isConfirmed }) =>
            (isConfirmed && !entries.every(mayBeOverruled)) ||
            entries.some(entry => findMatchIndex(entry) !== -1),
        )
        .flatMap(({ entries }) => entries);

      const lost: string[] = [];
      const misattributed: string[] = [];
      for (const entry of expectedEntries) {
        const index = findMatchIndex(entry);
        const [match] = index === -1 ? [] : unmatchedEntries.splice(index, 1);
        if (!match) {
          lost.push(entry.identity);
        } else if (match.driverId && match.driverId !== entry.driverId) {
          misattributed.push(entry.identity);
        }
      }
      return {
        lost,
        misattributed,
        duplicated: unmatchedEntries.map(entry => entry.identity),
      };
    },
  };
}
