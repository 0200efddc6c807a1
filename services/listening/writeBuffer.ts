import { tryWrite } from 'database/database';
import { findMeeting } from 'database/meetingRepository';
import type { ServiceContext } from 'services/serviceContext';

type BufferedWrite = {
  meetingId: string;
  /** The recognized text that `apply` stores, if any. */
  text?: string;
  apply: () => void;
};

export type WriteBuffer = {
  /** Applies `write` after any that are still buffered. Returns false if one remains. */
  submit: (write: BufferedWrite) => boolean;
  /** Drops the writes of deleted meetings and applies the others. Returns false if one remains. */
  flush: () => boolean;
};

/**
 * Keeps the writes that SQLite refused, in order, until storage is available again. It holds
 * those of one meeting, because no meeting goes live before it is empty.
 */
export function createWriteBuffer({ database, reportState }: ServiceContext): WriteBuffer {
  let writes: BufferedWrite[] = [];

  function flushWrites(): boolean {
    writes = writes.filter(write => findMeeting(database, write.meetingId));
    for (const write of [...writes]) {
      if (!tryWrite(() => database.runTransaction(write.apply))) {
        break;
      }
      writes.shift();
    }
    const [firstWrite] = writes;
    const texts = writes.flatMap(write => write.text ?? []);
    reportState({
      unsavedTranscript: firstWrite ? { meetingId: firstWrite.meetingId, texts } : null,
    });
    return !firstWrite;
  }

  return {
    submit: write => {
      writes.push(write);
      return flushWrites();
    },
    flush: flushWrites,
  };
}
