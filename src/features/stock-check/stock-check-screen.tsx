import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { stockCheckStrings } from '../../i18n/stock-check';
import { Button } from '../../ui/button';
import { closeScreen } from '../../ui/close-screen';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/primitives';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { StackHeader } from '../../ui/stack-header';
import { AnswerButtons } from './answer-buttons';
import { QuestionCard } from './question-card';
import { useStockCheck } from './use-stock-check';

export function StockCheckScreen() {
  const { question, totalCount, doneCount, answerQuestion, skipQuestion } = useStockCheck();
  return (
    <Screen>
      <StackHeader title={stockCheckStrings.title}>
        {question && <Text variant="label">{stockCheckStrings.progress(doneCount + 1, totalCount)}</Text>}
      </StackHeader>
      {question ? (
        <ScreenBody
          footer={<AnswerButtons question={question} onAnswer={answerQuestion} onSkip={skipQuestion} />}
        >
          <ProgressBar fraction={doneCount / totalCount} />
          <QuestionCard question={question} />
        </ScreenBody>
      ) : (
        <ScreenBody footer={<Button label={stockCheckStrings.close} onPress={closeScreen} />}>
          <EmptyState
            icon={ClipboardCheck}
            {...stockCheckStrings[totalCount > 0 ? 'completed' : 'upToDate']}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
