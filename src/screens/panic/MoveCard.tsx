import { memo, type ReactNode } from 'react';
import { COUNTER_MOVES } from '../../content/counterMoves';
import { countCravingsByMove } from '../../domain/panic';
import { Card } from '../../ui/Card';
import { LiveRegion } from '../../ui/LiveRegion';
import { Heading, Text } from '../../ui/Text';
import { useAppState, useFormatter } from '../hooks/useRuntime';

/** Shows the last of `moveIds`. Memoized, because its parent renders once a second. */
export const MoveCard = memo(function MoveCard({ moveIds }: { moveIds: string[] }): ReactNode {
  const { formatCount } = useFormatter();
  const cravings = useAppState((state) => state.records.craving);
  const move = COUNTER_MOVES.find(({ id }) => id === moveIds.at(-1));
  if (!move) return null;

  const counts = countCravingsByMove(cravings.values()).get(move.id);
  const history = counts?.heldCount
    ? ` · you held ${counts.heldCount} of ${formatCount(counts.totalCount, 'time')} with this one`
    : '';
  return (
    <LiveRegion announcement={`${move.title} ${move.body}`}>
      <Card>
        <Text variant="caption" color="muted">
          Move {moveIds.length}
          {history}
        </Text>
        <Heading variant="title">{move.title}</Heading>
        <Text variant="reading">{move.body}</Text>
      </Card>
    </LiveRegion>
  );
});
