import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { showBanner } from './banner';
import { ConfirmationSheet, type Question } from './confirmation-sheet';
import { Row, type RowWords } from './rows';

interface Props<Result> extends RowWords {
  question: Question;
  write: UseMutationResult<Result, Error, void>;
  /** The banner that follows the write. */
  done?: string;
}

/** A row that asks before it writes. */
export function QuestionRow<Result>({ question, write, done, ...words }: Props<Result>) {
  const [asked, setAsked] = useState(false);
  const close = () => setAsked(false);
  const ask = () => {
    if (write.isError) write.reset();
    setAsked(true);
  };
  const onSuccess = () => {
    close();
    if (done) showBanner(done);
  };
  return (
    <>
      <Row {...words} onPress={ask} />
      <ConfirmationSheet
        {...question}
        open={asked}
        busy={write.isPending}
        error={write.error}
        // A failure brings back a sheet that was closed meanwhile, or nobody would hear of it.
        onConfirm={() => write.mutate(undefined, { onSuccess, onError: () => setAsked(true) })}
        onClose={close}
      />
    </>
  );
}
