import type { Statement } from '@smart-gas-meter/domain/wire/statements';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { downloadInvoice } from 'src/account/invoice';
import { useAction, useOnline } from 'src/hooks';
import { CallFailure } from 'src/networking';

/** Downloads one invoice at a time and opens the share sheet on it. */
export function useInvoiceShare(refreshList: () => Promise<void>) {
  const online = useOnline();
  const [statementId, setStatementId] = useState<string | null>(null);
  const inView = useRef(false);
  useFocusEffect(
    useCallback(() => {
      inView.current = true;
      return () => void (inView.current = false);
    }, []),
  );

  const action = useAction(async (statement: Statement) => {
    setStatementId(statement.id);
    if (!online) throw new CallFailure('offline');
    const invoice = await downloadInvoice(statement).catch((error: unknown) => {
      // The session or the link may have ended; the list's own call deals with both.
      if (
        error instanceof CallFailure &&
        (error.status === 401 || error.status === 404)
      )
        void refreshList();
      throw error;
    });
    if (inView.current) await invoice.share('application/pdf');
  });

  return {
    share: action.run,
    stateOf: ({ id }: Statement) =>
      id === statementId
        ? { busy: action.busy, failure: action.failure }
        : { busy: false, failure: null },
  };
}
