import type { Session } from '@hcs/core/records/model';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { SessionCard } from '../../components/planner/SessionCard';
import { StreakCards } from '../../components/planner/StreakCards';
import { EmptyState } from '../../components/ui/EmptyState';
import { Section } from '../../components/ui/Section';
import { useT } from '../../context/preferences';
import { useRecords } from '../../hooks/useRecords';
import type { Reader } from '../../storage/reader';

const FIRST_PAGE = 20;

const renderSession = ({ item }: { item: Session }): ReactElement => <SessionCard session={item} />;

export function HistoryScreen(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  const [count, setCount] = useState(FIRST_PAGE);
  const sessions = useRecords(
    'session',
    useCallback((reader: Reader) => reader.latestSessions(count), [count]),
  );
  const goHome = {
    label: t('history.empty.action'),
    run: () => navigation.navigate('Tabs', { screen: 'Home' }),
  };

  return (
    <Screen scrolls={false}>
      <ScreenList
        data={sessions}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        renderItem={renderSession}
        // Doubling keeps the whole cost of reading from the top again in proportion to how far the user scrolls.
        onEndReached={() => sessions?.length === count && setCount(count * 2)}
        header={
          <>
            <PageTitle tab eyebrow={t('history.eyebrow')} title={t('tabs.History')} />
            <StreakCards />
            <Section title={t('history.sessions')} />
          </>
        }
        ListEmptyComponent={
          sessions && (
            <EmptyState
              icon="time-outline"
              title={t('history.empty.title')}
              message={t('history.empty.message')}
              action={goHome}
            />
          )
        }
      />
    </Screen>
  );
}
