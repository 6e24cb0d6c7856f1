import { insertRecord, updateRecord } from '@/db/records';
import { runInTransaction } from '@/db/runInTransaction';
import { messages, suggestionCards } from '@/db/schema/advisor';
import type { Message } from '@/domain/advisor/conversation';
import { extractStructuredBlocks, hideStructuredBlocks } from '@/domain/advisor/structuredBlock';

import type { ServiceContext } from '../context';
import { describeError } from '../describeError';
import { proposeCard } from './card.service';
import { saveProposedMemory } from './memory.service';

/** Measured on the clock, because Android stops timers in the background. */
const SAVE_INTERVAL_MS = 1_000;

type Provenance = Pick<Message, 'categories' | 'hostname'>;

/** Writes one reply's progress and outcome to its row. */
export class ReplyRecord {
  /** Null until text arrives, so that a retry which fails at once keeps the earlier text. */
  private partialReply: (Provenance & { text: string }) | null = null;
  private lastSaveTimeMs = -Infinity;

  constructor(
    private readonly context: ServiceContext,
    private readonly message: Pick<Message, 'id' | 'conversationId'>,
  ) {}

  /** Returns the text to show. */
  updateText(replySoFar: string, provenance: Provenance): string {
    const text = hideStructuredBlocks(replySoFar);
    if (text === '') return text;
    this.partialReply = { ...provenance, text };
    const nowMs = this.context.clock.getNow().getTime();
    if (nowMs - this.lastSaveTimeMs >= SAVE_INTERVAL_MS) {
      this.lastSaveTimeMs = nowMs;
      this.saveChanges({});
    }
    return text;
  }

  /** For the moments after which the process may be killed. */
  saveProgress(): void {
    this.saveIfPossible({});
  }

  saveFailure(error: unknown): void {
    const { code, userMessage } = describeError(error);
    this.saveIfPossible({ status: 'failed', failure: { code, userMessage } });
  }

  saveCompletion(reply: string, provenance: Provenance): void {
    const { context } = this;
    const { id: messageId, conversationId } = this.message;
    runInTransaction(context.db, () => {
      const { text, results } = extractStructuredBlocks(reply, ({ suggestions, memory }) => {
        const cards = suggestions.flatMap(
          (suggestion) => proposeCard(context, conversationId, suggestion) ?? [],
        );
        return cards.length === suggestions.length ? { cards, memory } : null;
      });
      this.saveChanges({ ...provenance, text, status: 'done' });
      for (const [sortIndex, card] of results.flatMap(({ cards }) => cards).entries()) {
        const id = context.createId();
        const values = { ...card, id, messageId, sortIndex, state: 'pending' as const };
        insertRecord(context, suggestionCards, values);
      }
      const memoryProposals = results.flatMap(({ memory }) => memory);
      saveProposedMemory(context, { id: messageId, ...provenance }, memoryProposals);
    });
  }

  private saveChanges(changes: Partial<Message>) {
    updateRecord(this.context, messages, this.message.id, { ...this.partialReply, ...changes });
  }

  private saveIfPossible(changes: Partial<Message>) {
    try {
      this.saveChanges(changes);
    } catch {
      // The conversation was deleted, or the disk is full. A row that is left as `streaming`
      // is shown as failed, with Retry.
    }
  }
}
