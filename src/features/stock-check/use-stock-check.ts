import { useState } from 'react';
import { checkStock } from '../../commands/check-stock';
import type { StockCheckAnswer } from '../../domain/stock/stock-check';
import { formatQuantity } from '../../i18n/format-quantity';
import { stockCheckStrings } from '../../i18n/stock-check';
import { listCheckCandidates, openQuestionsQuery } from '../../storage/queries/stock-check';
import { useDoubleTapFilter } from '../consume';
import { useActiveHome, useConnection, useExecuteCommand, useStorageQuery, useToday } from '../data-access';

/** The products are fixed when the check starts. Its open questions come from storage, so undo reopens one. */
export function useStockCheck() {
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const today = useToday();
  const executeCommand = useExecuteCommand();
  const acceptTap = useDoubleTapFilter();

  const [scope] = useState(() => ({
    homeId,
    productIds: listCheckCandidates(connection, { homeId, today }).map(({ productId }) => productId),
    startDate: today,
  }));
  const openQuestions = useStorageQuery(openQuestionsQuery, scope);
  const [totalCount] = useState(openQuestions.length);
  const [skippedKeys, setSkippedKeys] = useState<string[]>([]);
  const remainingQuestions = openQuestions.filter(({ key }) => !skippedKeys.includes(key));
  const [question] = remainingQuestions;

  function answerQuestion(answer: StockCheckAnswer): void {
    if (!question || !acceptTap()) return;
    const { id: productId, name, unit } = question.product;
    const packageIds = question.packages.map(({ id }) => id);
    executeCommand(checkStock, { homeId: scope.homeId, productId, packageIds, answer }, (amountMilli) =>
      amountMilli === 0
        ? stockCheckStrings.savedEmpty(name)
        : stockCheckStrings.saved(name, formatQuantity({ amountMilli, unit })),
    );
  }

  function skipQuestion(): void {
    if (question && acceptTap()) setSkippedKeys([...skippedKeys, question.key]);
  }

  return {
    question,
    totalCount,
    doneCount: totalCount - remainingQuestions.length,
    answerQuestion,
    skipQuestion,
  };
}
