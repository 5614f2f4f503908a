import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { AskContext, type Ask, type Question } from '@/hooks/core/useAsk';
import { palette, size, tints } from '@/styles/tokens';
import { Button } from '../buttons/Button';
import { Pair } from '../layout/Row';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Dialog } from './Dialog';

interface Asked extends Question {
  resolve: (answer: boolean) => void;
}

interface QuestionHostProps {
  children: ReactNode;
}

export function QuestionHost({ children }: QuestionHostProps): ReactElement {
  const [queue, setQueue] = useState<Asked[]>([]);
  const ask = useCallback<Ask>(
    (question) => new Promise((resolve) => setQueue((waiting) => [...waiting, { ...question, resolve }])),
    [],
  );
  const [asked] = queue;
  const answer = (yes: boolean): void => {
    asked?.resolve(yes);
    setQueue((waiting) => waiting.filter((question) => question !== asked));
  };
  return (
    <AskContext value={ask}>
      {children}
      {asked ? (
        <Dialog
          title={asked.title}
          emblem={<Icon name="warning-amber" size={size.iconLarge} color={tints.warning.text} />}
          onDismiss={() => answer(false)}
        >
          {/* With large text it scrolls, which takes a stop for the keyboard. */}
          <ScrollView tabIndex={0}>
            <AppText color={palette.secondary} centered>
              {asked.message}
            </AppText>
          </ScrollView>
          <Pair>
            <Button
              title={asked.cancel ?? (asked.confirm ? 'Cancel' : 'OK')}
              kind="neutral"
              onPress={() => answer(false)}
            />
            {asked.confirm ? (
              <Button
                title={asked.confirm}
                kind={asked.destructive ? 'destructive' : 'primary'}
                onPress={() => answer(true)}
              />
            ) : null}
          </Pair>
        </Dialog>
      ) : null}
    </AskContext>
  );
}
